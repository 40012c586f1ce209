import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createBackend } from './app/api/backend';
import { App } from './app/App';
import { readEnvironment } from './app/config/environment';
import { createPhoneServices } from './app/services/createPhoneServices';

void preventAutoHideAsync();

const environment = readEnvironment();
const services = createPhoneServices(
  environment,
  createBackend(environment.firebase, AsyncStorage),
);

registerRootComponent(() => createElement(App, { services }));
