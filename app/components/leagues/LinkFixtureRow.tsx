import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { linkMatchToFixtureCallable, type FixtureKey } from '../../../models/leagues';
import type { MatchView } from '../../../models/matches';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useToast } from '../../hooks/common/useToast';
import { useFixture } from '../../hooks/leagues/leagueQueries';
import { usePlayableFixtures, type FixtureSetup } from '../../hooks/leagues/useFixtureSetup';
import { useLeagueAction } from '../../hooks/leagues/useLeagueMutation';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { useMatch } from '../../hooks/matches/useMatch';
import { ActionSheet, ListGroup, ListRow } from '../common';

interface LinkFixtureRowProps {
  matchId: string;
}

/** Shows the fixture that a match belongs to, or offers to report the match for one. */
export function LinkFixtureRow({ matchId }: LinkFixtureRowProps) {
  const { match } = useMatch(matchId);
  if (match?.role !== 'owner') return null;
  return match.leagueFixture ? (
    <LinkedFixture match={match} link={match.leagueFixture} />
  ) : (
    <FixtureChoice match={match} />
  );
}

function canReport({ status, origin, sync }: MatchView): boolean {
  return status === 'finished' && origin === 'scored' && sync.status === 'synced';
}

function LinkedFixture({ match, link }: { match: MatchView; link: FixtureKey }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { formatLeagueName, formatRound } = useLeagueText();
  const { data: fixture } = useFixture(link);
  if (fixture === undefined) return null;
  if (fixture === null || (fixture.status === 'scheduled' && canReport(match)))
    return <FixtureChoice match={match} />;

  return (
    <ListGroup>
      <ListRow
        icon="trophy-outline"
        title={formatLeagueName(fixture)}
        subtitle={joinDetails(formatRound(fixture), t(`status.${fixture.status}`))}
        onPress={() => navigation.navigate('Fixture', link)}
      />
    </ListGroup>
  );
}

function FixtureChoice({ match }: { match: MatchView }) {
  const { t } = useTranslation('leagues');
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const { formatDueDate, formatOwnFixture } = useLeagueText();
  const [isOpen, setIsOpen] = useState(false);
  const link = useLeagueAction(linkMatchToFixtureCallable, () => showMessage(t('report.sent')));
  const candidates = usePlayableFixtures().filter(({ setup }) => setup.format === match.format);
  if (!canReport(match) || candidates.length === 0) return null;

  async function reportMatch(setup: FixtureSetup) {
    const isConfirmed = await confirm({
      title: t('link.confirmTitle'),
      message: t('report.confirmationNote', { team: setup.teamBName }),
      confirmLabel: t('report.submit'),
    });
    if (isConfirmed) link.mutate({ ...setup.link, matchId: match.id });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trophy-outline"
          title={t('link.title')}
          subtitle={t('link.subtitle')}
          disabled={link.isPending}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <ActionSheet
        isVisible={isOpen}
        title={t('link.title')}
        onClose={() => setIsOpen(false)}
        actions={candidates.map((playable) => ({
          icon: 'calendar-outline',
          label: joinDetails(playable.setup.teamBName, formatDueDate(playable.fixture.dueDate)),
          subtitle: formatOwnFixture(playable),
          onPress: () => void reportMatch(playable.setup),
        }))}
      />
    </>
  );
}
