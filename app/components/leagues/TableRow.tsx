import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RankedMember } from '../../../models/leagues';
import { radius, useColors } from '../../config/theme';
import { useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Avatar, Text, Touchable } from '../common';

const MIN_WIDTH_FOR_AVATAR = 360;
const MAX_FONT_SCALE = 1.3;

export interface TableColumn {
  title: string;
  /** The title in full, for screen readers. */
  label: string;
  width: number;
  formatValue(member: RankedMember): string;
}

interface TableRowProps {
  member: RankedMember;
  /** The last column is the one that ranks, and stands out. */
  columns: readonly TableColumn[];
  isOwn: boolean;
  onPress(): void;
}

export function TableHeader({ columns }: Pick<TableRowProps, 'columns'>) {
  return (
    <View aria-hidden style={styles.header}>
      {columns.map(({ title, width }) => (
        <Text
          key={title}
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={{ width }}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

/** A row of the standings or the world ranking. The user's own row is filled with the accent. */
export function TableRow({ member, columns, isOwn, onPress }: TableRowProps) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { formatTeamName } = useLeagueText();
  const teamName = formatTeamName(member.teamName);
  const color = isOwn ? 'onAccent' : 'text';
  const values = columns.map(({ label, formatValue }) => `${label} ${formatValue(member)}`);

  return (
    <Touchable
      aria-label={[`${member.rank}. ${teamName}`, ...values].join(', ')}
      onPress={onPress}
      style={[styles.row, isOwn && { backgroundColor: colors.accent }]}
    >
      <Text
        variant="number"
        size={20}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.rank}
      >
        {member.rank}
      </Text>
      <View style={styles.team}>
        {width >= MIN_WIDTH_FOR_AVATAR && (
          <Avatar
            name={member.teamName}
            size={32}
            background={isOwn ? 'white' : 'border'}
            color={color}
          />
        )}
        <Text
          variant={member.teamName ? 'bodyStrong' : 'body'}
          color={member.teamName ? color : 'textMuted'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.teamName}
        >
          {teamName}
        </Text>
      </View>
      {columns.map((column, index) => (
        <Text
          key={column.title}
          variant={index === columns.length - 1 ? 'number' : 'body'}
          color={color}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.value, { width: column.width }]}
        >
          {column.formatValue(member)}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
    paddingBottom: 4,
  },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: radius.medium,
  },
  rank: { minWidth: 24, marginRight: 4 },
  team: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 8 },
  teamName: { flex: 1, minWidth: 0 },
  value: { fontVariant: ['tabular-nums'] },
});
