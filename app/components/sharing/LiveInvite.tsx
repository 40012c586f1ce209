import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchView } from '../../../models/matches';
import { liveRoleSchema, type LiveRole } from '../../../models/sharing/invites';
import { isMatchOver } from '../../../models/sharing/participants';
import { Banner, EmptyState, SegmentedControl } from '../common';
import { MatchInvite } from './MatchInvite';

interface LiveInviteProps {
  match: MatchView;
}

/** The viewer and co-scorer invites of a match in progress. */
export function LiveInvite({ match }: LiveInviteProps) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const [role, setRole] = useState<LiveRole>('viewer');

  if (match.role !== 'owner') return <Banner icon="lock-closed-outline" title={t('ownerOnly')} />;
  if (isMatchOver(match)) {
    const openSendMatch = () =>
      navigation.dispatch(StackActions.replace('SendMatch', { matchId: match.id }));
    return (
      <EmptyState
        icon="flag-outline"
        title={t('matchOver')}
        message={t('matchOverMessage')}
        action={{ label: t('sendMatch'), icon: 'qr-code-outline', onPress: openSendMatch }}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('inviteAs')}
        options={liveRoleSchema.options.map((value) => ({ value, label: t(`role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <MatchInvite key={role} match={match} role={role} />
    </>
  );
}
