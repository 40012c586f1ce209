import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FeatureList } from '../../components/account/FeatureList';
import { Banner, Button, ErrorBanner, Screen, Text } from '../../components/common';
import { useAccount } from '../../hooks/account/useAccount';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useOpenUrl } from '../../hooks/account/useOpenUrl';
import { usePass } from '../../hooks/pass/usePass';
import { APPLE_SUBSCRIPTIONS_URL } from '../../services/pass/appleUrls';

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'pass']);
  const navigation = useNavigation();
  const { username } = useAccount();
  const { entitlement, isActive } = usePass();
  const openUrl = useOpenUrl();
  const { requestDeletion, isDeleting, error } = useDeleteAccount();
  const hasSubscription = isActive && entitlement?.product !== 'lifetime';

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={isDeleting ? t('deletion.pending') : t('deletion.action')}
            isLoading={isDeleting}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <Text variant="heading">{t('deletion.heading')}</Text>
      <FeatureList
        features={[
          { icon: 'person-outline', title: t('deletion.profile', { username }) },
          { icon: 'book-outline', title: t('deletion.matches') },
          { icon: 'people-outline', title: t('deletion.social') },
          { icon: 'trophy-outline', title: t('deletion.leagues') },
        ]}
      />
      <Text variant="secondary" color="textMuted">
        {t('deletion.remains')}
      </Text>
      {isActive && (
        <Banner
          tone="accent"
          icon="ticket-outline"
          title={hasSubscription ? t('deletion.subscription') : t('deletion.lifetime')}
        />
      )}
      {hasSubscription && (
        <Button
          variant="secondary"
          icon="card-outline"
          label={t('pass:status.manage')}
          onPress={() => openUrl(APPLE_SUBSCRIPTIONS_URL)}
        />
      )}
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('deletion.exportFirst')}
        disabled={isDeleting}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
