import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Environment } from '../../config/environment';
import type { PlatformSignIn, PlatformSignInButtonProps } from './platformSignIn';

function GoogleButton({ label, onPress }: PlatformSignInButtonProps) {
  return (
    <GoogleSigninButton
      accessibilityLabel={label}
      size={GoogleSigninButton.Size.Wide}
      style={styles.button}
      onPress={onPress}
    />
  );
}

/** Android's sign-in. iOS has its own file, so that its build does not link Google's SDK. */
export function createPlatformSignIn({ googleWebClientId }: Environment): PlatformSignIn {
  return {
    provider: 'google',
    Button: GoogleButton,
    async requestCredential() {
      GoogleSignin.configure({ webClientId: googleWebClientId });
      await GoogleSignin.hasPlayServices();
      // Without this, Google skips its account chooser and returns the previous account.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      return { provider: 'google', idToken: z.string().parse(response.data.idToken) };
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 56 },
});
