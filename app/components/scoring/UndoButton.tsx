import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useColors } from '../../config/theme';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Icon, Text, Touchable } from '../common';

const ACTION_KEYS = {
  rally: 'board.undoRally',
  timeout: 'board.undoTimeout',
  substitution: 'board.undoSubstitution',
} as const;

interface UndoButtonProps {
  board: Scoreboard;
  style?: StyleProp<ViewStyle>;
}

/** Names the action that it will remove. */
export function UndoButton({ board: { state, names, sendCommand }, style }: UndoButtonProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const { lastAction } = state;
  const description = lastAction
    ? t(ACTION_KEYS[lastAction.type], { team: names[lastAction.team] })
    : t('board.undoNothing');

  return (
    <Touchable
      aria-label={`${t('board.undo')}: ${description}`}
      disabled={!lastAction}
      onPress={() => sendCommand({ type: 'undoLastAction' })}
      style={[styles.button, { backgroundColor: colors.surface }, style]}
    >
      <Icon name="arrow-undo" />
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {t('board.undo')}
        </Text>
        <Text
          variant="secondary"
          size={13}
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: radius.medium,
  },
  texts: { flex: 1 },
});
