import type { IncomingLinks } from '../../services/sharing/incomingLinks';

/**
 * Hands out the launch URL once, so that a restart from the crash screen does not reopen it. The
 * flag belongs to one App instance: Android mounts a new one, with a new URL, in the same process.
 */
export function createLaunchUrlStore(incomingLinks: Pick<IncomingLinks, 'getLaunchUrl'>) {
  let isTaken = false;
  return {
    async takeUrl(): Promise<string | null> {
      if (isTaken) return null;
      isTaken = true;
      return incomingLinks.getLaunchUrl();
    },
  };
}
