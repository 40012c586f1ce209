import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MatchView } from '../../../models/matches';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useToast } from '../../hooks/common/useToast';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { usePassGate } from '../../hooks/pass/usePassGate';
import type { RootNavigation } from '../../navigation/params';
import { ListGroup, ListRow } from '../common';

interface SummaryActionsProps {
  match: MatchView;
}

/** The ways back to the score board: a rematch, undoing the match point, or resuming. */
export function SummaryActions({ match }: SummaryActionsProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation<RootNavigation>();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { applyCommand } = useMatchActions();
  const { requireMatchAllowance } = usePassGate();
  const isFinished = match.status === 'finished';
  const isOwner = match.role === 'owner';
  const openBoard = () => navigation.replace('LiveMatch', { matchId: match.id });

  async function undoMatchPoint() {
    const isConfirmed = await confirm({
      title: t('summary.undoTitle'),
      message: t('summary.undoMessage'),
      confirmLabel: t('summary.undoConfirm'),
    });
    if (!isConfirmed) return;
    applyCommand(match.id, { type: 'undoLastAction' });
    openBoard();
  }

  function resumeMatch() {
    try {
      if (match.isController && match.status !== 'live')
        applyCommand(match.id, { type: 'resumeMatch' });
      openBoard();
    } catch (error) {
      showError(error);
    }
  }

  if (!isOwner && !match.isController) return null;
  return (
    <ListGroup>
      {!isFinished && (
        <ListRow icon="play-outline" title={t('resume.action')} onPress={resumeMatch} />
      )}
      {isOwner && (
        <ListRow
          icon="repeat"
          title={t('summary.rematch')}
          onPress={() =>
            requireMatchAllowance(() => navigation.replace('NewMatch', { rematchOf: match.id }))
          }
        />
      )}
      {isFinished && match.isController && (
        <ListRow
          icon="arrow-undo-outline"
          title={t('summary.undo')}
          onPress={() => undoMatchPoint().catch(showError)}
        />
      )}
    </ListGroup>
  );
}
