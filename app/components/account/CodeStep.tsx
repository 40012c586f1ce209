import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../models/account';
import { useCodeSignIn, useSendSignInCode } from '../../hooks/account/useSignIn';
import { Banner, Button, ErrorBanner, Screen, Text } from '../common';
import { CodeField } from './CodeField';

interface CodeStepProps {
  email: string;
  /** The code from the mail's link, if one was opened. */
  linkCode: string | undefined;
  isRequestedHere: boolean;
  onChangeEmail(): void;
}

export function CodeStep({ email, linkCode, isRequestedHere, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation('account');
  const [code, setCode] = useState(linkCode ?? '');
  const { signIn, reset, isSigningIn, error } = useCodeSignIn(email, () => setCode(''));
  const resend = useSendSignInCode();

  // Any other link needs a tap, or a stranger's link would move a guest's matches to their account.
  useEffect(() => {
    if (linkCode && isRequestedHere) signIn(linkCode);
  }, [linkCode, isRequestedHere, signIn]);

  function changeCode(nextCode: string) {
    if (isSigningIn || nextCode === code) return;
    setCode(nextCode);
    resend.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn(nextCode);
    else reset();
  }

  function resendCode() {
    setCode('');
    reset();
    resend.mutate(email);
  }

  return (
    <Screen
      title={isRequestedHere ? t('code.title') : t('signIn.action')}
      footer={
        <Button
          label={t('signIn.action')}
          isLoading={isSigningIn}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => signIn(code)}
        />
      }
    >
      <View>
        <Text color="textMuted">{isRequestedHere ? t('code.message') : t('code.linkMessage')}</Text>
        <Text variant="section">{email}</Text>
      </View>
      <CodeField
        label={t('code.label')}
        value={code}
        isInvalid={error !== null}
        onChange={changeCode}
      />
      <ErrorBanner error={error ?? resend.error} />
      {resend.isSuccess && <Banner icon="checkmark-circle-outline" title={t('code.resent')} />}
      <View>
        <Button
          variant="text"
          isCompact
          label={t('code.resend')}
          isLoading={resend.isPending}
          onPress={resendCode}
        />
        <Button variant="text" isCompact label={t('code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}
