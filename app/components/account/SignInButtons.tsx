import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { usePlatformSignIn } from '../../hooks/account/useSignIn';
import { Button, ErrorBanner } from '../common';

export function SignInButtons() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { provider, Button: PlatformButton } = useServices().platformSignIn;
  const { signIn, isSigningIn, error } = usePlatformSignIn();
  return (
    <View style={styles.buttons}>
      <ErrorBanner error={error} />
      {isSigningIn ? (
        <Button variant="inverse" label={t('signIn.pending')} isLoading onPress={signIn} />
      ) : (
        <PlatformButton label={t(`signIn.${provider}`)} onPress={signIn} />
      )}
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('signIn.email')}
        onPress={() => navigation.navigate('EmailSignIn')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 12 } });
