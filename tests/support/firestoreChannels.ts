import type { Page } from '@playwright/test';
import { LOOPBACK_HOST, PORTS } from '../../dev/config';

const EMULATOR_ORIGIN = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;

/**
 * Records the WebChannel sessions that `page` opens with the Firestore emulator, and returns the
 * function that ends them. A page that goes offline, reloads or closes cannot end its own, and the
 * emulator queues snapshots for an abandoned session until it stalls.
 */
export function trackFirestoreChannels(page: Page): () => Promise<void> {
  const terminationUrls = new Set<string>();
  page.on('request', (request) => {
    const { port, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (port !== String(PORTS.firestore) || sessionId === null) return;
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminationUrls.add(`${EMULATOR_ORIGIN}${pathname}?${query}`);
  });
  return async () => {
    // A session that has already ended answers 400.
    await Promise.all([...terminationUrls].map((url) => fetch(url)));
  };
}
