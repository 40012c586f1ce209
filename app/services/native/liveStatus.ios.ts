export { createLiveActivityStatus as createLiveStatus } from './liveActivity';
