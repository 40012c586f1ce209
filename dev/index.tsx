import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';

// The phone's services import native modules that crash a browser, so only one set is evaluated.
const { createDevServices } =
  Platform.OS === 'web'
    ? (require('./browserServices') as typeof import('./browserServices'))
    : (require('./phoneServices') as typeof import('./phoneServices'));

const devServices = createDevServices();

registerRootComponent(() => <DevApp {...devServices} />);
