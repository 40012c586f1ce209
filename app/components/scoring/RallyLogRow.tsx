import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOpposingTeam, type Rally, type TimelineEntry } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { TeamNames } from '../../hooks/scoring/teamNames';
import { Icon, IconButton, ListRow, Text } from '../common';
import { TEAM_COLORS } from './teamColors';

interface RallyLogRowProps {
  entry: TimelineEntry;
  names: TeamNames;
  rallyTimes: ReadonlyMap<number, number>;
  /** Without it the rally can't be corrected. */
  onCorrect?(rally: Rally): void;
}

export function RallyLogRow({ entry, names, rallyTimes, onCorrect }: RallyLogRowProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const { formatTime } = useFormatters();

  if (entry.type !== 'rally') {
    const title =
      entry.type === 'timeout'
        ? t('board.timeout')
        : t(
            entry.replacedNumber === null
              ? 'rallyLog.substitutionWithoutNumber'
              : 'rallyLog.substitution',
            { number: entry.playerNumber, replaced: entry.replacedNumber },
          );
    const icon = (
      <Icon
        name={entry.type === 'timeout' ? 'timer-outline' : 'people-outline'}
        color={TEAM_COLORS[entry.team].text}
      />
    );
    return (
      <ListRow
        leading={<View style={styles.badge}>{icon}</View>}
        title={title}
        subtitle={names[entry.team]}
      />
    );
  }

  const { fill, onFill } = TEAM_COLORS[entry.winner];
  const score = `${entry.pointsA}–${entry.pointsB}`;
  const time = rallyTimes.get(entry.seq);
  const details = [
    t(entry.winner === entry.servingTeam ? 'rallyLog.servePoint' : 'rallyLog.sideOut'),
    entry.serverNumber !== null && t('rallyLog.server', { number: entry.serverNumber }),
    time !== undefined && formatTime(time),
  ];

  return (
    <ListRow
      leading={
        <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
          <Text variant="number" size={18} color={onFill} maxFontSizeMultiplier={1.15}>
            {score}
          </Text>
        </View>
      }
      title={names[entry.winner]}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        onCorrect && (
          <IconButton
            icon="swap-horizontal"
            label={t('rallyLog.correct', { score, team: names[getOpposingTeam(entry.winner)] })}
            onPress={() => onCorrect(entry)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 60,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.small,
  },
});
