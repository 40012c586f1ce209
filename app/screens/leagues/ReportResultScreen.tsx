import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildForfeitSets,
  findSheetProblem,
  findSide,
  getFixtureKey,
  getOtherSide,
  getTeamName,
  parseTypedSets,
  reportFixtureResultCallable,
  type Fixture,
  type ResultEntry,
  type Side,
  type TypedSet,
} from '../../../models/leagues';
import { getDecidingSetIndex } from '../../../models/scoring';
import { Banner, SegmentedControl } from '../../components/common';
import { ForfeitField } from '../../components/leagues/ForfeitField';
import { FormScreen } from '../../components/leagues/FormScreen';
import { SetScoreFields } from '../../components/leagues/SetScoreFields';
import { SubjectPlaceholder } from '../../components/leagues/SubjectContent';
import { useAccount } from '../../hooks/account/useAccount';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useToast } from '../../hooks/common/useToast';
import { useFixture } from '../../hooks/leagues/leagueQueries';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { formatSetsWon } from '../../hooks/leagues/useLeagueText';
import type { ScreenProps } from '../../navigation/params';

const SOURCES = ['sheet', 'forfeit'] as const;

export function ReportResultScreen({ route }: ScreenProps<'ReportResult'>) {
  const query = useFixture(route.params);
  return query.data ? (
    <ResultForm fixture={query.data} />
  ) : (
    <SubjectPlaceholder kind="fixture" query={query} />
  );
}

function ResultForm({ fixture }: { fixture: Fixture }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const ownSide = findSide(fixture, useAccount().userId);
  const { format } = fixture;

  const [source, setSource] = useState<ResultEntry['source']>('sheet');
  const [typedSets, setTypedSets] = useState<TypedSet[]>(() =>
    Array.from({ length: getDecidingSetIndex(format) }, () => ({ home: '', away: '' })),
  );
  const [forfeitingSide, setForfeitingSide] = useState<Side | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const report = useLeagueMutation(reportFixtureResultCallable, {
    onSuccess: () => {
      navigation.goBack();
      showMessage(t(ownSide ? 'report.sent' : 'answer.confirm.done'));
    },
  });

  const sets = parseTypedSets(typedSets);
  const problem = findSheetProblem(format, sets);

  function buildEntry(): ResultEntry | null {
    if (source === 'sheet') return problem ? null : { source, sets };
    return forfeitingSide && { source, forfeitingSide };
  }

  function confirmSettlement(entry: ResultEntry): Promise<boolean> {
    const score = formatSetsWon(
      entry.source === 'sheet' ? entry.sets : buildForfeitSets(format, entry.forfeitingSide),
    );
    return confirm({
      title: `${fixture.homeName} ${score} ${fixture.awayName}`,
      message: t('report.settleNote'),
      confirmLabel: t('report.settle'),
    });
  }

  async function submitEntry() {
    setHasSubmitted(true);
    const entry = buildEntry();
    if (entry && (ownSide || (await confirmSettlement(entry))))
      report.mutate({ ...getFixtureKey(fixture), entry });
  }

  return (
    <FormScreen
      title={t(ownSide ? 'report.title' : 'report.settle')}
      subtitle={t(`format.${format}`)}
      submitLabel={t(ownSide ? 'report.submit' : 'report.settle')}
      isDirty={sets.length > 0}
      submission={report}
      onSubmit={submitEntry}
    >
      <SegmentedControl
        label={t('report.title')}
        options={SOURCES.map((value) => ({ value, label: t(`report.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {source === 'sheet' ? (
        <SetScoreFields
          fixture={fixture}
          sets={typedSets}
          problem={hasSubmitted ? problem : null}
          onChange={setTypedSets}
        />
      ) : (
        <ForfeitField
          fixture={fixture}
          value={forfeitingSide}
          isMissing={hasSubmitted && !forfeitingSide}
          onChange={setForfeitingSide}
        />
      )}
      <Banner
        icon="information-circle-outline"
        title={
          ownSide
            ? t('report.confirmationNote', { team: getTeamName(fixture, getOtherSide(ownSide)) })
            : t('report.settleNote')
        }
      />
    </FormScreen>
  );
}
