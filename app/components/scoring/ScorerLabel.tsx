import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useAccount } from '../../hooks/account/useAccount';
import { usePublicProfile } from '../../hooks/community/usePublicProfile';
import { Icon, Text } from '../common';

interface ScorerLabelProps {
  match: MatchView;
}

/** Tells a viewer who keeps the score. */
export function ScorerLabel({ match: { controllerUserId } }: ScorerLabelProps) {
  const { t } = useTranslation('scoring');
  const { userId } = useAccount();
  const { data: profile } = usePublicProfile(controllerUserId);
  const isOtherUser = profile && controllerUserId !== userId;
  return (
    <View style={styles.label}>
      <Icon name="eye-outline" size={18} color="textMuted" />
      <Text variant="secondaryStrong" color="textMuted" numberOfLines={3} style={styles.text}>
        {isOtherUser
          ? t('board.scoredBy', { name: `@${profile.username}` })
          : t('board.scoredElsewhere')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
