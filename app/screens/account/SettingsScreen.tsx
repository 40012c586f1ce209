import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../models/language';
import { LanguageSheet } from '../../components/account/LanguageSheet';
import { LinkRow } from '../../components/account/LinkRow';
import { ProfileCard } from '../../components/account/ProfileCard';
import { ListGroup, ListRow, Screen, Text } from '../../components/common';
import { WatchSettingsSection } from '../../components/native/WatchSettingsSection';
import { PassStatusGroup } from '../../components/pass/PassStatusGroup';
import { VoiceSettingsRow } from '../../components/scoring/VoiceSettingsRow';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useLanguage } from '../../hooks/common/useLanguage';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { appVersion, environment } = useServices();
  const { isSignedIn, email } = useAccount();
  const { language } = useLanguage();
  const signOut = useSignOut();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      <PassStatusGroup />
      <ListGroup title={t('settings.app')}>
        <ListRow
          icon="language"
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
        <VoiceSettingsRow />
        {environment.supportUrl && (
          <LinkRow
            icon="help-circle-outline"
            title={t('legal.support')}
            url={environment.supportUrl}
          />
        )}
      </ListGroup>
      <WatchSettingsSection />
      <ListGroup title={t('settings.data')}>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {isSignedIn && (
          <ListRow
            icon="ban-outline"
            title={t('settings.blockedPlayers')}
            onPress={() => navigation.navigate('BlockedPlayers')}
          />
        )}
        <ListRow
          icon="download-outline"
          title={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
        {environment.termsUrl && (
          <LinkRow icon="reader-outline" title={t('legal.terms')} url={environment.termsUrl} />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
      {isSignedIn && (
        <ListGroup title={t('settings.account')}>
          <ListRow
            icon="log-out-outline"
            title={t('signOut.action')}
            subtitle={email ?? undefined}
            trailing={null}
            disabled={signOut.isPending}
            onPress={signOut.mutate}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      )}
      <Text variant="secondary" color="textMuted" align="center">
        Rallyline {appVersion}
      </Text>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}
