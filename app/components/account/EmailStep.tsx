import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendSignInCodeCallable } from '../../../models/account';
import { useSendSignInCode } from '../../hooks/account/useSignIn';
import { Button, ErrorBanner, FormField, Screen, Text } from '../common';

const formSchema = sendSignInCodeCallable.request.pick({ email: true });

interface EmailStepProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const { mutate: sendCode, isPending, error } = useSendSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!isPending) sendCode(email, { onSuccess: () => onSent(email) });
  });

  return (
    <Screen
      title={t('email.title')}
      footer={<Button label={t('email.send')} isLoading={isPending} onPress={submitForm} />}
    >
      <Text color="textMuted">{t('email.message')}</Text>
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        invalidMessage={t('email.invalid')}
        icon="mail-outline"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
