import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOpposingTeam } from '../../../models/scoring';
import { shortenName } from '../../hooks/scoring/teamNames';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Text } from '../common';
import { SyncStatusLine } from '../matches/SyncStatusLine';
import { TEAM_COLORS } from './teamColors';

interface BoardTitleProps {
  board: Scoreboard;
  /** Puts each part on its own line, for the narrow column of the landscape board. */
  isStacked?: boolean;
}

export function BoardTitle({ board, isStacked }: BoardTitleProps) {
  const { t } = useTranslation('scoring');
  const { match, state, names } = board;
  const { currentSet, pointToWin, setsWon } = state;
  const titleProps = {
    variant: 'section',
    role: 'heading',
    align: 'center',
    numberOfLines: 2,
    maxFontSizeMultiplier: 1.3,
  } as const;

  if (state.isSetBreak) {
    const leader = setsWon.A >= setsWon.B ? 'A' : 'B';
    const standing = {
      team: shortenName(names[leader]),
      won: setsWon[leader],
      lost: setsWon[getOpposingTeam(leader)],
    };
    return (
      <View style={styles.title}>
        <Text {...titleProps}>{t('setBreak.title')}</Text>
        <Text
          variant="secondary"
          color="textMuted"
          align="center"
          numberOfLines={2}
          style={styles.line}
        >
          {setsWon.A === setsWon.B ? t('setBreak.level', standing) : t('setBreak.lead', standing)}
        </Text>
      </View>
    );
  }

  const separator = isStacked ? '\n' : ' · ';
  return (
    <View style={styles.title}>
      {state.winner ? (
        <Text {...titleProps}>{t('board.final')}</Text>
      ) : (
        <Text {...titleProps}>
          {t('board.set', { set: currentSet.index })}
          {separator}
          {pointToWin ? (
            <Text variant="section" color={TEAM_COLORS[pointToWin.team].text}>
              {t(pointToWin.type === 'match' ? 'board.matchPoint' : 'board.setPoint')}
            </Text>
          ) : (
            t('board.target', { target: currentSet.target })
          )}
        </Text>
      )}
      <SyncStatusLine match={match} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  line: { maxWidth: '100%' },
});
