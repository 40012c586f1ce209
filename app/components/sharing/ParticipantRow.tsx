import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useAccount } from '../../hooks/account/useAccount';
import { usePublicProfile } from '../../hooks/community/usePublicProfile';
import { useParticipantActions } from '../../hooks/sharing/useParticipantActions';
import { Avatar, Button, ErrorBanner, IconButton, Text } from '../common';

interface ParticipantRowProps {
  match: MatchView;
  userId: string;
  /** False in the list of friends who received the match, where nobody scores. */
  isLive: boolean;
}

function getRole(match: MatchView, userId: string, isLive: boolean) {
  if (!isLive) return 'recipient';
  if (userId === match.ownerId) return 'owner';
  return match.coScorerIds.includes(userId) ? 'coScorer' : 'viewer';
}

export function ParticipantRow({ match, userId, isLive }: ParticipantRowProps) {
  const { t } = useTranslation('sharing');
  const isSelf = useAccount().userId === userId;
  const { data: player } = usePublicProfile(userId);
  const { makeCoScorer, makeViewer, confirmRemoval, isPending, error } = useParticipantActions(
    match,
    userId,
  );
  const role = getRole(match, userId, isLive);
  const playerName = player ? `@${player.username}` : t('participants.player');
  const name = isSelf ? t('participants.you') : playerName;
  const canManage = match.role === 'owner' && !isSelf;
  const roleAction =
    role === 'coScorer'
      ? { label: t('participants.makeViewer'), onPress: () => makeViewer(name) }
      : { label: t('participants.makeCoScorer'), onPress: makeCoScorer };

  function getSubtitle(): string {
    const isScoring = isLive && match.endedAt === null && match.controllerUserId === userId;
    if (isScoring && match.isController) return t('participants.scoringHere');
    if (isScoring && !isSelf) return `${t(`role.${role}`)} · ${t('participants.scoring')}`;
    return t(`role.${role}`);
  }

  return (
    <View>
      <View style={styles.row}>
        <Avatar name={player?.displayName ?? null} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {getSubtitle()}
          </Text>
        </View>
        {canManage && isLive && (
          <Button
            variant="text"
            isCompact
            {...roleAction}
            aria-label={`${roleAction.label}, ${name}`}
            disabled={isPending}
            style={styles.roleAction}
          />
        )}
        {canManage && (
          <IconButton
            icon="close-circle-outline"
            color="textMuted"
            background={null}
            label={t('remove.label', { name })}
            disabled={isPending}
            onPress={() => confirmRemoval(name)}
            style={styles.removeAction}
          />
        )}
      </View>
      <ErrorBanner error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  texts: { flex: 1 },
  roleAction: { maxWidth: '32%' },
  removeAction: { marginHorizontal: -10 },
});
