import { useEffect } from 'react';
import type { SharingServices } from '../../app/services/sharing';
import type { ScannerViewProps } from '../../app/services/sharing/qrScanner';
import { createFakePermission } from './fakePermission';

function createFakeQrScanner() {
  let mountedView: ScannerViewProps | null = null;

  function ScannerView(props: ScannerViewProps) {
    useEffect(() => {
      mountedView = props;
      return () => {
        mountedView = null;
      };
    }, [props]);
    return null;
  }

  function getMountedView(): ScannerViewProps {
    if (!mountedView) throw new Error('Fake QrScanner: ScannerView is not mounted');
    return mountedView;
  }

  return {
    ...createFakePermission(),
    ScannerView,
    emitScan: (text: string) => getMountedView().onScan(text),
    emitError: () => getMountedView().onError(),
  };
}

function createFakeIncomingLinks() {
  const listeners = new Set<(url: string) => void>();
  let launchUrl: string | null = null;
  return {
    /** Clears the URL, so that the next start is an ordinary launch. */
    async getLaunchUrl() {
      const url = launchUrl;
      launchUrl = null;
      return url;
    },
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Acts as a tap on `url`: a cold start if the app is not listening yet. */
    openUrl(url: string) {
      if (listeners.size === 0) launchUrl = url;
      for (const listener of listeners) listener(url);
    },
  };
}

export function createSharingStandIns() {
  const clipboard = { text: '' };
  const services = {
    qrScanner: createFakeQrScanner(),
    incomingLinks: createFakeIncomingLinks(),
    readClipboard: async () => clipboard.text,
  } satisfies SharingServices;
  return { ...services, clipboard };
}
