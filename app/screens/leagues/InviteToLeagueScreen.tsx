import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  formatInviteCode,
  renewLeagueCodeCallable,
  sendLeagueRequestCallable,
  type League,
} from '../../../models/leagues';
import {
  Button,
  Card,
  ErrorBanner,
  Icon,
  Overline,
  Screen,
  SegmentedControl,
  Text,
} from '../../components/common';
import { PlayerSearch } from '../../components/community/PlayerSearch';
import { SentRequests } from '../../components/leagues/SentRequests';
import { SubjectContent } from '../../components/leagues/SubjectContent';
import { LinkShare } from '../../components/sharing/LinkShare';
import { useAccount } from '../../hooks/account/useAccount';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useLeague, useLeagueRequests } from '../../hooks/leagues/leagueQueries';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import type { ScreenProps } from '../../navigation/params';

const METHODS = ['byCode', 'byUsername'] as const;

export function InviteToLeagueScreen({ route }: ScreenProps<'InviteToLeague'>) {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const query = useLeague(route.params.leagueId);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('byCode');
  const isOrganiser = query.data?.ownerId === userId;

  return (
    <Screen title={t('invite.title')} subtitle={query.data?.name}>
      <SubjectContent kind="league" query={query}>
        {(league) => (
          <>
            {isOrganiser && (
              <SegmentedControl
                label={t('invite.title')}
                options={METHODS.map((value) => ({ value, label: t(`invite.${value}`) }))}
                value={method}
                onChange={setMethod}
              />
            )}
            {method === 'byCode' ? (
              <CodeInvitation league={league} canRenew={isOrganiser} />
            ) : (
              <UsernameInvitation league={league} />
            )}
          </>
        )}
      </SubjectContent>
    </Screen>
  );
}

function CodeInvitation({ league, canRenew }: { league: League; canRenew: boolean }) {
  const { t } = useTranslation('leagues');
  const confirm = useConfirm();
  const renewal = useLeagueMutation(renewLeagueCodeCallable);
  const code = formatInviteCode(league.inviteCode);

  async function renewCode() {
    const isConfirmed = await confirm({
      title: t('invite.renewTitle'),
      message: t('invite.renewMessage'),
      confirmLabel: t('invite.renew'),
      isDestructive: true,
    });
    if (isConfirmed) renewal.mutate({ leagueId: league.id });
  }

  return (
    <>
      <Card background="accentSurface" style={styles.codeCard}>
        <Overline>{t('join.code')}</Overline>
        <Text variant="number" size={40} selectable maxFontSizeMultiplier={1.2} style={styles.code}>
          {code}
        </Text>
      </Card>
      <LinkShare
        link={{ kind: 'leagueInvite', code: league.inviteCode }}
        caption={t('invite.caption')}
        message={t('invite.message', { league: league.name, code })}
      />
      <ErrorBanner error={renewal.error} />
      {canRenew && (
        <Button
          variant="text"
          icon="refresh"
          label={t('invite.renew')}
          isLoading={renewal.isPending}
          onPress={renewCode}
        />
      )}
    </>
  );
}

function UsernameInvitation({ league }: { league: League }) {
  const { t } = useTranslation('leagues');
  const { data: requests = [] } = useLeagueRequests();
  const invitation = useLeagueMutation(sendLeagueRequestCallable);

  function renderStatus(playerId: string) {
    const isInvited = requests.some(
      ({ type, leagueId, recipientId }) =>
        type === 'invitation' && leagueId === league.id && recipientId === playerId,
    );
    if (league.memberIds.includes(playerId))
      return <Icon name="checkmark-circle" color="success" />;
    return (
      <Text variant="secondaryStrong" color={isInvited ? 'textMuted' : 'accentText'}>
        {t(isInvited ? 'invite.invited' : 'invite.action')}
      </Text>
    );
  }

  return (
    <>
      <ErrorBanner error={invitation.error} />
      <PlayerSearch
        onSelect={({ id }) =>
          invitation.mutate({ type: 'invitation', leagueId: league.id, recipientId: id })
        }
        renderTrailing={({ id }) => renderStatus(id)}
      />
      <SentRequests type="invitation" leagueId={league.id} />
    </>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', gap: 0, paddingVertical: 12 },
  code: { letterSpacing: 3 },
});
