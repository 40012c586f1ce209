import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useOpenUrl } from '../../hooks/account/useOpenUrl';
import { APPLE_TERMS_URL } from '../../services/pass/appleUrls';
import { Button } from '../common';

interface PaywallLinksProps {
  isRestoreDisabled: boolean;
  isRestoring: boolean;
  onRestore(): void;
}

export function PaywallLinks({ isRestoreDisabled, isRestoring, onRestore }: PaywallLinksProps) {
  const { t } = useTranslation(['pass', 'account']);
  const navigation = useNavigation();
  const { termsUrl } = useServices().environment;
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      <Button
        variant="text"
        isCompact
        label={t('restore')}
        disabled={isRestoreDisabled}
        isLoading={isRestoring}
        onPress={onRestore}
      />
      <Button
        variant="text"
        isCompact
        role="link"
        label={t('account:legal.terms')}
        onPress={() => openUrl(termsUrl ?? APPLE_TERMS_URL)}
      />
      <Button
        variant="text"
        isCompact
        label={t('account:privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
    marginTop: -8,
  },
});
