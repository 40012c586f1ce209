import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getStartingLineup,
  TEAMS,
  type MatchCommandInput,
  type Team,
} from '../../../models/scoring';
import { formatLineupText, lineupFormSchema } from '../../../models/scoring/lineupText';
import { useConfirmDiscard } from '../../hooks/common/useConfirmDiscard';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { useSheetCommands } from '../../hooks/scoring/useSheetCommands';
import { Button, ErrorBanner, Sheet } from '../common';
import { LineupFields } from './LineupFields';

interface LineupSheetProps {
  board: Scoreboard;
}

/** Enters or corrects the current set's starting line-ups. */
export function LineupSheet({ board: { match, state, names, closeSheet } }: LineupSheetProps) {
  const { t } = useTranslation('scoring');
  const confirmDiscard = useConfirmDiscard();
  const { error, sendCommands } = useSheetCommands(match.id);
  const setIndex = state.currentSet.index;
  const getLineupText = (team: Team) =>
    formatLineupText(getStartingLineup(match.log, setIndex, team));
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitted },
  } = useForm({
    resolver: zodResolver(lineupFormSchema),
    defaultValues: { lineups: { A: getLineupText('A'), B: getLineupText('B') } },
  });
  const { field } = useController({ control, name: 'lineups' });

  const submitForm = handleSubmit(({ lineups }) => {
    const changedTeams = TEAMS.filter(
      (team) => formatLineupText(lineups[team]).join() !== getLineupText(team).join(),
    );
    const inputs = changedTeams.map((team): MatchCommandInput => ({
      type: 'setLineup',
      setIndex,
      team,
      lineup: lineups[team],
    }));
    if (sendCommands(...inputs)) closeSheet();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) closeSheet();
  }

  return (
    <Sheet
      isVisible
      title={t('lineup.title')}
      onClose={() => void requestClose()}
      footer={<Button label={t('lineup.save')} onPress={submitForm} />}
    >
      <LineupFields
        setIndex={setIndex}
        names={names}
        value={field.value}
        onChange={field.onChange}
        showsErrors={isSubmitted}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
