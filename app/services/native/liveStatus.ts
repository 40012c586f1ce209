// Android. iOS uses liveStatus.ios.ts.
export { createOngoingNotification as createLiveStatus } from './ongoingNotification';
