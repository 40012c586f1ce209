import { useEffect } from 'react';

import { useStores } from '../../context/StoresContext';

export function useLogbookLifecycle(): void {
  const { photoQueue } = useStores();
  useEffect(() => photoQueue.start(), [photoQueue]);
}
