import { StyleSheet, View } from 'react-native';

import { Button } from '../common';

interface Answer {
  label: string;
  isLoading?: boolean;
  onPress(): void;
}

interface AnswerButtonsProps {
  refusal: Answer;
  acceptance: Answer;
}

/** Two answers side by side on a card. Neither can be pressed while one is being sent. */
export function AnswerButtons({ refusal, acceptance }: AnswerButtonsProps) {
  const isSending = refusal.isLoading || acceptance.isLoading;
  return (
    <View style={styles.row}>
      <Button {...refusal} variant="raised" isCompact disabled={isSending} style={styles.button} />
      <Button {...acceptance} isCompact disabled={isSending} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, button: { flex: 1 } });
