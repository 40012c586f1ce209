export { createDraftCommands } from './draftCommands';
export { decideDraft, receiptSchema, type Receipt } from './merge';
export {
  watchReportSchema,
  revisionSchema,
  WATCH_PROTOCOL_VERSION,
  type PhoneSnapshot,
  type PhoneState,
  type WatchDraft,
  type WatchMatch,
  type WatchReport,
} from './protocol';
export { toMatchLog, toWatchLog, type WatchLog } from './watchLog';
