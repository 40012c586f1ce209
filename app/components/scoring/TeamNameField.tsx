import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { Team } from '../../../models/scoring';
import type { NewMatchFormInput, NewMatchFormOutput } from '../../../models/scoring/newMatchForm';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { fonts, radius, sizes, useColors } from '../../config/theme';
import { Icon, Text } from '../common';
import { TEAM_COLORS } from './teamColors';

const PLACEHOLDER_ALPHA = 'C8';
const LONG_NAME_LENGTH = 20;

interface TeamNameFieldProps {
  control: Control<NewMatchFormInput, unknown, NewMatchFormOutput>;
  team: Team;
  /** The name that the team gets if the field stays blank. */
  defaultName: string;
}

/** A name field in the colour that the team has on the scoreboard. */
export function TeamNameField({ control, team, defaultName }: TeamNameFieldProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: team === 'A' ? 'teamAName' : 'teamBName' });
  const { fill, onFill } = TEAM_COLORS[team];
  const label = t(team === 'A' ? 'newMatch.ownTeam' : 'newMatch.opposingTeam');

  return (
    <View style={styles.field}>
      <View style={[styles.panel, { backgroundColor: colors[fill] }]}>
        <View style={styles.labelRow}>
          <Text variant="secondaryStrong" color={onFill} aria-hidden>
            {label}
          </Text>
          <Icon name="pencil" size={16} color={onFill} />
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          placeholder={defaultName}
          placeholderTextColor={colors[onFill] + PLACEHOLDER_ALPHA}
          selectionColor={colors.textMuted}
          cursorColor={colors[onFill]}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          style={[
            styles.input,
            value.length > LONG_NAME_LENGTH && styles.longName,
            { color: colors[onFill] },
          ]}
        />
      </View>
      {fieldState.invalid && (
        <Text variant="secondary" color="danger" role="alert" aria-live="polite">
          {t('newMatch.tooLong', { max: MAX_NAME_LENGTH })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  longName: { fontSize: 20 },
  panel: { borderRadius: radius.large },
  labelRow: {
    position: 'absolute',
    top: 12,
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  input: {
    minHeight: sizes.touchTarget + 38,
    paddingHorizontal: 16,
    paddingTop: 32,
    paddingBottom: 8,
    fontFamily: fonts.condensed,
    fontSize: 30,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
