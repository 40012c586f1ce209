import { configure } from '@testing-library/react-native';

for (const [name, value] of Object.entries(globalThis.nodeWebApis)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is given the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 64 }),
  };
});

// The preset's Modal never reports its dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  const { Platform } = require('react-native');
  function Modal({ visible = true, onDismiss, ...props }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
      wasVisible.current = visible;
    }, [visible, onDismiss]);
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// react-native-toast-notifications draws in React Native's deprecated SafeAreaView.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => key !== 'safe-area-view-deprecated' && console.warn(message),
}));

configure({ asyncUtilTimeout: 30_000 });

// The app reacts to real listeners and storage writes, which arrive outside any act() call.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
