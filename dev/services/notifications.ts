import { createStore } from 'zustand';
import type { CoreServices } from '../../app/services/core';
import { createNotificationDelivery } from '../../app/services/notifications/delivery';
import type { Push, PushMessage, PushPermission } from '../../app/services/notifications/push';
import type { AppNotification } from '../../models/notifications';

interface FakePushState {
  permission: PushPermission;
  /** What the user answers when the app asks. */
  promptAnswer: PushPermission;
  promptCount: number;
  isRegistered: boolean;
  shownMessages: PushMessage[];
}

/** Records calls in `store`. `open` acts as a tap on an alert, also before the app is rendered. */
function createFakePush() {
  const store = createStore<FakePushState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isRegistered: false,
    shownMessages: [],
  }));
  const listeners = new Set<(notification: AppNotification) => void>();
  let launchNotification: AppNotification | null = null;

  const push: Push = {
    getPermission: async () => store.getState().permission,
    async register() {
      if (store.getState().permission === 'undetermined') {
        store.setState(({ promptAnswer, promptCount }) => ({
          permission: promptAnswer,
          promptCount: promptCount + 1,
        }));
      }
      const { permission } = store.getState();
      store.setState({ isRegistered: permission === 'granted' });
      return permission;
    },
    unregister: async () => store.setState({ isRegistered: false, shownMessages: [] }),
    show: async (message) =>
      store.setState(({ shownMessages }) => ({ shownMessages: [...shownMessages, message] })),
    onReceive(listener) {
      if (launchNotification) listener(launchNotification);
      launchNotification = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...push,
    store,
    open(notification: AppNotification) {
      if (listeners.size === 0) launchNotification = notification;
      listeners.forEach((listener) => listener(notification));
    },
  };
}

export function createNotificationsStandIns(core: Pick<CoreServices, 'backend' | 'storage'>) {
  const push = createFakePush();
  return { push, notificationDelivery: createNotificationDelivery(core, push) };
}
