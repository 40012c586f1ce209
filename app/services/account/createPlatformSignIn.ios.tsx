import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationSignInOptions,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { StyleSheet, useColorScheme } from 'react-native';
import { z } from 'zod';
import type { PlatformSignIn, PlatformSignInButtonProps } from './platformSignIn';

const cancellationSchema = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

async function requestAuthorization(options: AppleAuthenticationSignInOptions) {
  try {
    return await signInAsync(options);
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}

function AppleButton({ label, onPress }: PlatformSignInButtonProps) {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      accessibilityLabel={label}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={12}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const appleSignIn: PlatformSignIn = {
  provider: 'apple',
  Button: AppleButton,
  async requestCredential() {
    // Apple signs the nonce's SHA-256 into the token, and Firebase compares it with the raw nonce.
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    const result = await requestAuthorization({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    return (
      result && { provider: 'apple', idToken: z.string().parse(result.identityToken), rawNonce }
    );
  },
  async requestAppleAuthorizationCode() {
    const result = await requestAuthorization({ requestedScopes: [] });
    return result && z.string().parse(result.authorizationCode);
  },
};

export function createPlatformSignIn(): PlatformSignIn {
  return appleSignIn;
}

const styles = StyleSheet.create({
  button: { height: 52 },
});
