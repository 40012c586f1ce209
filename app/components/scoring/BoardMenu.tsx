import { useTranslation } from 'react-i18next';
import { isLineupEmpty } from '../../../models/scoring';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { useScoreboardNavigation } from '../../hooks/scoring/useScoreboardNavigation';
import { useVoiceSetting } from '../../hooks/scoring/useVoiceSetting';
import { ActionSheet } from '../common';

interface BoardMenuProps {
  board: Scoreboard;
  isLandscape: boolean;
}

export function BoardMenu({ board, isLandscape }: BoardMenuProps) {
  const { t } = useTranslation('scoring');
  const { isVoiceEnabled, setVoiceEnabled } = useVoiceSetting();
  const { canShare, hasJoined, openShare, pauseMatch, endMatch, closeBoard } =
    useScoreboardNavigation(board);
  const { state, sides, isScorer, canPlay, sheet, openSheet, closeSheet, swapSides } = board;
  const isSetInPlay = canPlay && !state.isSetBreak;
  const hasToolbar = isSetInPlay && !isLandscape;
  const hasLineups = sides.some((team) => !isLineupEmpty(state.lineups[team]));

  return (
    <ActionSheet
      isVisible={sheet?.name === 'menu'}
      title={t('menu.title')}
      onClose={closeSheet}
      actions={[
        {
          icon: 'list-outline',
          label: t('rallyLog.title'),
          onPress: () => openSheet({ name: 'rallyLog' }),
        },
        isSetInPlay && {
          icon: 'people-outline',
          label: t('substitution.title'),
          onPress: () => openSheet({ name: 'court' }),
        },
        !canPlay &&
          hasLineups && {
            icon: 'people-outline',
            label: t('court.title'),
            onPress: () => openSheet({ name: 'court' }),
          },
        canPlay && {
          icon: 'shirt-outline',
          label: t('lineup.title'),
          onPress: () => openSheet({ name: 'lineups' }),
        },
        isSetInPlay && {
          icon: 'arrow-redo-outline',
          label: t('firstServer.title'),
          onPress: () => openSheet({ name: 'firstServer' }),
        },
        {
          icon: 'swap-horizontal',
          label: t('menu.swapSides'),
          subtitle: t('menu.swapSidesHint'),
          onPress: swapSides,
        },
        !hasToolbar &&
          canPlay && {
            icon: isVoiceEnabled ? 'volume-mute-outline' : 'volume-high-outline',
            label: t(isVoiceEnabled ? 'menu.voiceOff' : 'menu.voiceOn'),
            onPress: () => setVoiceEnabled(!isVoiceEnabled),
          },
        !hasToolbar &&
          canShare &&
          state.winner === null && {
            icon: 'qr-code-outline',
            label: t('board.share'),
            onPress: openShare,
          },
        !hasToolbar &&
          canPlay && { icon: 'pause-outline', label: t('board.pause'), onPress: pauseMatch },
        hasJoined && {
          icon: 'people-circle-outline',
          label: t('menu.participants'),
          onPress: openShare,
        },
        isLandscape && { icon: 'chevron-down', label: t('board.close'), onPress: closeBoard },
        isScorer &&
          (state.status === 'live' || state.status === 'paused') && {
            icon: 'flag-outline',
            label: t('menu.end'),
            isDestructive: true,
            onPress: () => void endMatch(),
          },
      ]}
    />
  );
}
