import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEmptyLineup, getOpposingTeam, TEAMS, type Team } from '../../../models/scoring';
import {
  formatLineupText,
  lineupTextSchema,
  type LineupTexts,
} from '../../../models/scoring/lineupText';
import type { TeamNames } from '../../hooks/scoring/teamNames';
import { Button, SegmentedControl, Text } from '../common';
import { LineupGrid } from './LineupGrid';

interface LineupFieldsProps {
  setIndex: number;
  names: TeamNames;
  value: LineupTexts;
  onChange(value: LineupTexts): void;
  /** False while typing could pass through a duplicate, as "1" does on the way to "12". */
  showsErrors: boolean;
}

/** Both teams' line-ups, one court at a time. */
export function LineupFields({ setIndex, names, value, onChange, showsErrors }: LineupFieldsProps) {
  const { t } = useTranslation('scoring');
  const [team, setTeam] = useState<Team>('A');
  const hasDuplicate = (candidate: Team) =>
    showsErrors && !lineupTextSchema.safeParse(value[candidate]).success;
  const otherTeam = getOpposingTeam(team);
  const changeLineup = (texts: string[]) => onChange({ ...value, [team]: texts });

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label={t('lineup.team')}
        options={TEAMS.map((option) => ({ value: option, label: names[option] }))}
        value={team}
        onChange={setTeam}
      />
      <LineupGrid
        team={team}
        teamName={names[team]}
        value={value[team]}
        onChange={changeLineup}
        hasDuplicate={hasDuplicate(team)}
      />
      {hasDuplicate(otherTeam) && (
        <Text
          variant="secondary"
          color="danger"
          role="alert"
        >{`${names[otherTeam]}: ${t('lineup.duplicate')}`}</Text>
      )}
      <View style={styles.footer}>
        <Text variant="secondary" color="textMuted" style={styles.hint}>
          {t('lineup.hint', { set: setIndex })}
        </Text>
        {value[team].some(Boolean) && (
          <Button
            variant="text"
            isCompact
            label={t('lineup.clear')}
            onPress={() => changeLineup(formatLineupText(createEmptyLineup()))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  footer: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 16 },
  hint: { flex: 1 },
});
