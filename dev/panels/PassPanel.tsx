import { useStore } from 'zustand';
import { Icon, ListGroup, ListRow } from '../../app/components/common';
import { FAKE_STORE_MODES, type FakeStoreMode } from '../services/fakeStore';
import type { PanelProps } from './panelProps';

const MODE_LABELS: Record<FakeStoreMode, string> = {
  succeed: 'Purchases succeed',
  fail: 'Purchases fail',
  cancel: 'The user cancels',
  pending: 'Purchases wait for approval',
  unavailable: 'No store, as on Android',
  unreachable: 'Prices fail to load',
};

export function PassPanel({ standIns: { fakeStore }, closeDevTools }: PanelProps) {
  const { mode: selectedMode, pendingProduct } = useStore(fakeStore.state);

  function approvePurchase() {
    fakeStore.approvePendingPurchase();
    closeDevTools();
  }

  return (
    <ListGroup title="Fake app store">
      {FAKE_STORE_MODES.map((mode) => (
        <ListRow
          key={mode}
          role="radio"
          aria-checked={mode === selectedMode}
          title={MODE_LABELS[mode]}
          trailing={mode === selectedMode && <Icon name="checkmark-circle" color="accentText" />}
          onPress={() => fakeStore.setMode(mode)}
        />
      ))}
      {pendingProduct && (
        <ListRow title={`Approve the ${pendingProduct} purchase`} onPress={approvePurchase} />
      )}
    </ListGroup>
  );
}
