import type { CoreServices } from './core';
import type { AccountServices } from './account';
import type { PassServices } from './pass';
import type { ScoringServices } from './scoring';
import type { SharingServices } from './sharing';
import type { CourtsServices } from './courts';
import type { LogbookServices } from './logbook';
import type { LeaguesServices } from './leagues';
import type { NotificationsServices } from './notifications';
import type { NativeServices } from './native';

/** Everything that the app needs from the device and the backend. An entry point hands it in. */
export type Services = CoreServices &
  AccountServices &
  PassServices &
  ScoringServices &
  SharingServices &
  CourtsServices &
  LogbookServices &
  LeaguesServices &
  NotificationsServices &
  NativeServices;
