import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import type { InviteRole } from '../../../models/sharing/invites';
import { useIsConnected } from '../../hooks/common/useIsConnected';
import { useMatchInvite } from '../../hooks/sharing/useMatchInvite';
import { Button, EmptyState, ErrorBanner, QueryContent, Skeleton } from '../common';
import { LinkShare } from './LinkShare';

const PLACEHOLDER_HEIGHT = 420;

interface MatchInviteProps {
  match: MatchView;
  role: InviteRole;
}

/** The owner's QR code and link for one role, or the reason why there is none. */
export function MatchInvite({ match, role }: MatchInviteProps) {
  const { t } = useTranslation('sharing');
  const isConnected = useIsConnected();
  const { invite, reset, confirmReset } = useMatchInvite(match, role);

  if (!isConnected)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  if (!match.isUploaded)
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('notUploaded.title')}
        message={t(match.sync.status === 'refused' ? 'notUploaded.refused' : 'notUploaded.pending')}
      />
    );

  return (
    <QueryContent
      query={invite}
      skeleton={<Skeleton rowCount={1} cardHeight={PLACEHOLDER_HEIGHT} />}
    >
      {({ token }) => (
        <View style={styles.container}>
          <LinkShare
            link={{ kind: 'matchInvite', token }}
            caption={t(`caption.${role}`)}
            message={t(`message.${role}`, { teamA: match.teamAName, teamB: match.teamBName })}
          />
          <Button
            variant="text"
            isCompact
            icon="refresh"
            label={t('reset.action')}
            isLoading={reset.isPending}
            onPress={confirmReset}
          />
          <ErrorBanner error={reset.error} />
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ container: { gap: 4 } });
