import { useTranslation } from 'react-i18next';
import { getFirstServer, type Team } from '../../../models/scoring';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Sheet, Text } from '../common';
import { TeamChoice } from './TeamChoice';

interface FirstServerSheetProps {
  board: Scoreboard;
}

/** Corrects the toss that the current set's serve order follows from. */
export function FirstServerSheet({
  board: { match, state, names, sendCommand, closeSheet },
}: FirstServerSheetProps) {
  const { t } = useTranslation('scoring');
  const setIndex = state.isDecidingSet ? state.currentSet.index : 1;

  function selectTeam(team: Team): void {
    closeSheet();
    sendCommand({ type: 'setFirstServer', setIndex, team });
  }

  return (
    <Sheet isVisible title={t('firstServer.title')} onClose={closeSheet}>
      <TeamChoice
        label={t('firstServer.correction', { set: setIndex })}
        names={names}
        value={getFirstServer(match.log, setIndex)}
        onChange={selectTeam}
      />
      <Text variant="secondary" color="textMuted">
        {t('firstServer.hint')}
      </Text>
    </Sheet>
  );
}
