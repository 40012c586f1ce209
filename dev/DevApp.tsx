import { StyleSheet, View } from 'react-native';
import { App } from '../app/App';
import type { Services } from '../app/services';
import { DevTools } from './panels/DevTools';
import type { StandInServices } from './services';
import { DialogHost } from './services/fakeDialogs';

export interface DevAppProps {
  services: Services;
  standIns: StandInServices;
  hasDevTools: boolean;
}

/** The app, with the overlays that its stand-ins draw. */
export function DevApp({ services, standIns, hasDevTools }: DevAppProps) {
  return (
    <View style={styles.root}>
      <App services={services} />
      {hasDevTools && <DevTools services={services} standIns={standIns} />}
      <DialogHost dialogs={standIns.dialogs} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
