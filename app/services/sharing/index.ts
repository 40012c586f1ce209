import { getStringAsync } from 'expo-clipboard';
import { incomingLinks, type IncomingLinks } from './incomingLinks';
import { qrScanner, type QrScanner } from './qrScanner';

export interface SharingServices {
  qrScanner: QrScanner;
  incomingLinks: IncomingLinks;
  readClipboard(): Promise<string>;
}

export function createSharingServices(): SharingServices {
  return { qrScanner, incomingLinks, readClipboard: () => getStringAsync() };
}
