import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ListGroup, SectionHeader, Chip, SwitchRow, Text } from '../../app/components/common';
import { useServices } from '../../app/context/ServicesContext';
import type { WatchStatus } from '../../app/services/native/types';
import { LockScreenPreview } from '../watch/LockScreenPreview';
import { SimulatedWatchView } from '../watch/SimulatedWatchView';
import type { PanelProps } from './panelProps';

const STATUS_OPTIONS: { status: WatchStatus; label: string }[] = [
  { status: 'connected', label: 'Connected' },
  { status: 'outOfRange', label: 'Out of range' },
  { status: 'notInstalled', label: 'Not installed' },
  { status: 'notPaired', label: 'Not paired' },
  { status: 'unsupported', label: 'Android' },
];

export function NativePanel({ standIns: { simulatedWatch, liveStatus } }: PanelProps) {
  const { status, watch } = useStore(simulatedWatch.store);
  const { score, isAllowed } = useStore(liveStatus.store);
  // A development build on a phone uses its real watch link and lock screen.
  if (useServices().watchLink !== simulatedWatch.link) return null;

  return (
    <View style={styles.panel}>
      <SectionHeader title="Lock screen" />
      {score ? (
        <LockScreenPreview score={score} />
      ) : (
        <Text color="textMuted">Start a match to see it here.</Text>
      )}
      <SectionHeader title="Simulated watch" />
      <SimulatedWatchView watch={simulatedWatch} />
      <View style={styles.statuses}>
        {STATUS_OPTIONS.map((option) => (
          <Chip
            key={option.status}
            label={option.label}
            isSelected={option.status === status}
            onPress={() => simulatedWatch.setStatus(option.status)}
          />
        ))}
      </View>
      <ListGroup>
        <SwitchRow
          title="Health access denied"
          value={watch.isHealthDenied}
          onChange={simulatedWatch.setHealthDenied}
        />
        <SwitchRow
          title="Lock screen allowed"
          value={isAllowed}
          onChange={(value) => liveStatus.store.setState({ isAllowed: value })}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12 },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
