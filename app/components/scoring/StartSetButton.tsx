import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Button } from '../common';

interface StartSetButtonProps {
  board: Scoreboard;
  style?: StyleProp<ViewStyle>;
}

export function StartSetButton({ board: { state, sendCommand }, style }: StartSetButtonProps) {
  const { t } = useTranslation('scoring');
  return (
    <Button
      label={t('setBreak.start', { set: state.currentSet.index })}
      disabled={state.isAwaitingToss}
      onPress={() => sendCommand({ type: 'skipBreak' })}
      style={style}
    />
  );
}
