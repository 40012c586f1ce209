import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Button, Text } from '../../app/components/common';
import { radius, useColors } from '../../app/config/theme';
import type { Confirmation, Dialogs } from '../../app/services/core/dialogs';

type OpenDialog = Confirmation & { resolve(isConfirmed: boolean): void };

interface FakeDialogs extends Dialogs {
  openDialog: StoreApi<OpenDialog | null>;
}

/** Stands in for the system alert; `DialogHost` draws it. */
export function createFakeDialogs(): FakeDialogs {
  const openDialog = createStore<OpenDialog | null>(() => null);
  return {
    openDialog,
    confirm: (confirmation) =>
      new Promise((resolve) => openDialog.setState({ ...confirmation, resolve }, true)),
  };
}

export function DialogHost({ dialogs }: { dialogs: FakeDialogs }) {
  const colors = useColors();
  const dialog = useStore(dialogs.openDialog);
  if (!dialog) return null;

  const closeDialog = (isConfirmed: boolean) => {
    dialogs.openDialog.setState(null, true);
    dialog.resolve(isConfirmed);
  };
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(false)}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <View testID="dialog" style={[styles.dialog, { backgroundColor: colors.background }]}>
          <Text variant="section">{dialog.title}</Text>
          {dialog.message ? <Text color="textMuted">{dialog.message}</Text> : null}
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={dialog.cancelLabel}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: { width: '100%', maxWidth: 340, gap: 12, padding: 20, borderRadius: radius.large },
});
