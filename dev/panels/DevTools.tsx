import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Button, Text, Touchable } from '../../app/components/common';
import { radius, useColors } from '../../app/config/theme';
import { ServicesContext } from '../../app/context/ServicesContext';
import { createI18n } from '../../app/locales';
import type { Services } from '../../app/services';
import type { StandInServices } from '../services';
import { AccountPanel } from './AccountPanel';
import { PassPanel } from './PassPanel';
import { SharingPanel } from './SharingPanel';
import { NotificationsPanel } from './NotificationsPanel';
import { LogbookPanel } from './LogbookPanel';
import { NativePanel } from './NativePanel';

const i18n = createI18n('en');

interface DevToolsProps {
  services: Services;
  standIns: StandInServices;
}

/** The DEV tab at the edge of the screen, which opens the controls of the stand-ins. */
export function DevTools({ services, standIns }: DevToolsProps) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const closeDevTools = () => setIsOpen(false);
  const panelProps = { standIns, closeDevTools };

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <Touchable
          aria-label="Development tools"
          hitSlop={14}
          onPress={() => setIsOpen(true)}
          style={[styles.tab, { backgroundColor: colors.text }]}
        >
          <Text variant="overline" size={10} color="background" align="center">
            {'D\nE\nV'}
          </Text>
        </Touchable>
        <Modal
          visible={isOpen}
          presentationStyle="pageSheet"
          animationType="slide"
          onRequestClose={closeDevTools}
        >
          <ScrollView
            style={{ backgroundColor: colors.background }}
            contentContainerStyle={styles.content}
          >
            <Text variant="title" role="heading">
              Development tools
            </Text>
            <Button label="Back to the app" variant="secondary" onPress={closeDevTools} />
            <AccountPanel {...panelProps} />
            <PassPanel {...panelProps} />
            <SharingPanel {...panelProps} />
            <LogbookPanel {...panelProps} />
            <NotificationsPanel {...panelProps} />
            <NativePanel {...panelProps} />
          </ScrollView>
        </Modal>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 15,
    paddingVertical: 6,
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
  },
  content: { gap: 20, padding: 16, paddingVertical: 32 },
});
