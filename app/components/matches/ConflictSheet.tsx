import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchView, SyncState } from '../../../models/matches';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { Banner } from '../common';
import { ScoreChoiceSheet } from './ScoreChoiceSheet';

interface ConflictSheetProps {
  match: MatchView;
  conflict: Extract<SyncState, { status: 'conflict' }>;
  /** Only the screen in front may open the sheet. */
  isScreenFocused: boolean;
}

/** Opens by itself, and leaves a banner that reopens it until the scorer has chosen. */
export function ConflictSheet({ match, conflict, isScreenFocused }: ConflictSheetProps) {
  const { t } = useTranslation('matches');
  const { keepLocalScore, discardLocalScore } = useMatchActions();
  const [isOpen, setIsOpen] = useState(true);

  const localOption = {
    label: t('conflict.thisPhone'),
    log: match.log,
    actionLabel: t('conflict.useThisPhone'),
    onSelect: match.canScore ? () => keepLocalScore(match.id, conflict.serverVersion) : undefined,
  };
  const serverOption = {
    label: t('conflict.otherPhone'),
    log: conflict.serverLog,
    actionLabel: t('conflict.useOtherPhone'),
    onSelect: () => discardLocalScore(match.id),
  };

  return (
    <>
      <Banner
        icon="git-compare-outline"
        tone="accent"
        title={t('conflict.banner')}
        action={{ label: t('conflict.choose'), onPress: () => setIsOpen(true) }}
      />
      <ScoreChoiceSheet
        visible={isOpen && isScreenFocused}
        title={match.canScore ? t('conflict.title') : t('conflict.banner')}
        message={match.canScore ? t('conflict.message') : t('conflict.withdrawnMessage')}
        teamAName={match.teamAName}
        teamBName={match.teamBName}
        options={[localOption, serverOption]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
