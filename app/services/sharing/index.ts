import { getStringAsync } from 'expo-clipboard';
import type { CoreServices } from '../core';
import { createIncomingLinks, type IncomingLinks } from './incomingLinks';
import { qrScanner, type QrScanner } from './qrScanner';

export interface SharingServices {
  qrScanner: QrScanner;
  incomingLinks: IncomingLinks;
  readClipboard(): Promise<string>;
}

export function createSharingServices(_core: CoreServices): SharingServices {
  return { qrScanner, incomingLinks: createIncomingLinks(), readClipboard: () => getStringAsync() };
}
