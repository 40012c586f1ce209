import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { USERNAME_MAX_LENGTH, USERNAME_MIN_LENGTH } from '../../../models/account';
import { TermsNotice } from '../../components/account/TermsNotice';
import {
  Avatar,
  Button,
  ErrorBanner,
  Icon,
  Screen,
  Text,
  TextField,
} from '../../components/common';
import { useColors } from '../../config/theme';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUsernameClaim, type UsernameStatus } from '../../hooks/account/useUsernameClaim';

const ERROR_STATUSES: UsernameStatus[] = ['length', 'characters', 'taken', 'failed'];

export function UsernameScreen() {
  const { t } = useTranslation(['account', 'common']);
  const colors = useColors();
  const [text, setText] = useState('');
  const { username, status, retryCheck, claim } = useUsernameClaim(text);
  const signOut = useSignOut();
  const message = t(`username.status.${status}`, {
    username,
    min: USERNAME_MIN_LENGTH,
    max: USERNAME_MAX_LENGTH,
  });
  // After a successful claim the screen stays until the profile arrives.
  const isClaiming = claim.isPending || claim.isSuccess;
  // Going back to a guest's screens abandons the sign-in.
  usePreventRemove(true, () => signOut.mutate());

  function changeText(nextText: string) {
    setText(nextText);
    claim.reset();
  }

  function claimUsername() {
    if (status === 'available' && !isClaiming) claim.mutate();
  }

  return (
    <Screen
      header={null}
      footer={
        <>
          <TermsNotice />
          <Button
            label={t('common:continue')}
            disabled={status !== 'available'}
            isLoading={isClaiming}
            onPress={claimUsername}
          />
        </>
      }
    >
      <View style={styles.intro}>
        <Avatar name={username ?? null} size={72} background="accentSurface" color="accentText" />
        <Text variant="title" role="heading" align="center">
          {t('username.title')}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {t('username.message')}
        </Text>
      </View>
      <TextField
        label={t('username.label')}
        icon="at"
        value={text}
        onChangeText={changeText}
        readOnly={isClaiming}
        hint={message}
        error={ERROR_STATUSES.includes(status) ? message : null}
        trailing={
          <>
            {status === 'checking' && <ActivityIndicator aria-hidden color={colors.textMuted} />}
            {status === 'available' && <Icon name="checkmark-circle" color="success" />}
          </>
        }
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username-new"
        keyboardType="ascii-capable"
        returnKeyType="done"
        onSubmitEditing={claimUsername}
      />
      {status === 'failed' && (
        <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={retryCheck} />
      )}
      {status === 'available' && <ErrorBanner error={claim.error} />}
      <Button
        variant="text"
        isCompact
        label={t('username.otherAccount')}
        onPress={signOut.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 8, paddingTop: 24 },
  message: { maxWidth: 250 },
});
