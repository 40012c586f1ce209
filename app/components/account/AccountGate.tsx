import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { EmptyState } from '../common';

interface AccountGateProps {
  /** Says what an account would give the guest here. */
  message: string;
  children?: ReactNode;
}

export function AccountGate({ message, children }: AccountGateProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  if (isSignedIn) return children;
  return (
    <EmptyState
      icon="people"
      title={t('gate.title')}
      message={message}
      action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
