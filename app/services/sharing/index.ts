import { getStringAsync } from 'expo-clipboard';
import { createIncomingLinks, type IncomingLinks } from './incomingLinks';
import { qrScanner, type QrScanner } from './qrScanner';

export interface SharingServices {
  qrScanner: QrScanner;
  incomingLinks: IncomingLinks;
  readClipboard(): Promise<string>;
}

export function createSharingServices(): SharingServices {
  return { qrScanner, incomingLinks: createIncomingLinks(), readClipboard: () => getStringAsync() };
}
