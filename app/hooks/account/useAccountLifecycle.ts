import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { updateLocale } from '../../api/account/accountDocuments';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useLanguage } from '../common/useLanguage';
import { useToast } from '../common/useToast';
import { useAccount } from './useAccount';

export function useAccountLifecycle(): void {
  const { backend, fileExporter } = useServices();
  const { account, deviceData } = useStores();
  const navigation = useNavigation();
  const { status, userId } = useAccount();
  const { language } = useLanguage();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const backgroundError = useStore(account, (state) => state.backgroundError);
  const reportError = useEffectEvent(showError);

  useEffect(() => {
    if (backgroundError) reportError(backgroundError);
  }, [backgroundError]);

  // A guest's screens stay under the username step, so that they continue where they were.
  useEffect(() => {
    if (status === 'needsUsername') navigation.navigate('Username');
  }, [navigation, status]);

  useEffect(
    () =>
      account.subscribe((state, previous) => {
        if (previous.userId && state.userId !== previous.userId) queryClient.clear();
      }),
    [account, queryClient],
  );

  useEffect(() => {
    const deleteExports = async () => fileExporter.deleteFiles();
    return deviceData.register('exports', { prepareSignOut: deleteExports, clear: deleteExports });
  }, [deviceData, fileExporter]);

  useEffect(() => {
    if (!userId) return;
    updateLocale(backend, userId, language).catch((error: unknown) => {
      // The write is refused when the stored session turns out to have ended.
      if (account.getState().userId === userId) reportError(error);
    });
  }, [account, backend, userId, language]);
}
