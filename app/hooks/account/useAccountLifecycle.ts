import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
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

  // A guest's screens stay under the username step, so that they continue where they were.
  useEffect(() => {
    if (status === 'needsUsername') navigation.navigate('Username');
  }, [navigation, status]);

  useEffect(
    () =>
      account.subscribe((state, previous) => {
        if (previous.userId && state.userId !== previous.userId) queryClient.clear();
        if (state.backgroundError !== previous.backgroundError) showError(state.backgroundError);
      }),
    [account, queryClient, showError],
  );

  useEffect(() => {
    const deleteExports = async () => fileExporter.deleteFiles();
    return deviceData.register('exports', { prepareSignOut: deleteExports, clear: deleteExports });
  }, [deviceData, fileExporter]);

  useEffect(() => {
    if (userId) updateLocale(backend, userId, language).catch(showError);
  }, [backend, userId, language, showError]);
}
