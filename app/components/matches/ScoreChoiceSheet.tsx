import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchLog } from '../../../models/scoring';
import { Button, Sheet, Text } from '../common';
import { ScoreOptionCard } from './ScoreOptionCard';

interface ScoreOption {
  label: string;
  log: MatchLog;
  actionLabel: string;
  /** Absent if this score can be seen but not chosen. */
  onSelect?(): void;
}

interface ScoreChoiceSheetProps {
  visible: boolean;
  title: string;
  message: string;
  teamAName: string;
  teamBName: string;
  options: readonly ScoreOption[];
  onClose(): void;
}

/**
 * Asks which of two scores is right. The sheet can open under a thumb that is about to score, so
 * choosing takes two taps: one on a score, one on the button.
 */
export function ScoreChoiceSheet({
  visible,
  title,
  message,
  teamAName,
  teamBName,
  options,
  onClose,
}: ScoreChoiceSheetProps) {
  const { t } = useTranslation('matches');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedOption = selectedIndex === null ? undefined : options[selectedIndex];

  function confirmChoice() {
    setSelectedIndex(null);
    selectedOption?.onSelect?.();
  }

  return (
    <Sheet
      isVisible={visible}
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={selectedOption?.actionLabel ?? t('conflict.chooseFirst')}
          disabled={!selectedOption?.onSelect}
          onPress={confirmChoice}
        />
      }
    >
      <Text color="textMuted">{message}</Text>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ label, log, onSelect }, index) => (
          <ScoreOptionCard
            key={label}
            label={label}
            log={log}
            teamNames={{ A: teamAName, B: teamBName }}
            isSelected={index === selectedIndex}
            onSelect={onSelect && (() => setSelectedIndex(index))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: 8 } });
