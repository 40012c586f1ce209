import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppNotification } from '../../../models/notifications';
import { radius, useColors, type ColorName } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { usePlayerName } from '../../hooks/community/usePlayerName';
import { getNotificationText } from '../../services/notifications/notificationText';
import { Avatar, Icon, Text, Touchable, type IconName } from '../common';

const TYPE_MARKS: Record<AppNotification['type'], [IconName, ColorName]> = {
  like: ['heart', 'danger'],
  comment: ['chatbubble', 'teamBText'],
  follow: ['person-add', 'success'],
  leagueInvite: ['mail', 'accentText'],
  leagueJoinRequest: ['enter', 'accentText'],
  leagueJoinAccepted: ['trophy', 'accentText'],
  leagueHandedOver: ['key', 'accentText'],
  leagueSeasonStarted: ['calendar', 'accentText'],
  challenge: ['flash', 'accentText'],
  challengeAccepted: ['flash', 'success'],
  resultReported: ['checkmark-done', 'accentText'],
  resultDisputed: ['alert', 'danger'],
  resultWithdrawn: ['arrow-undo', 'textMuted'],
  resultSettled: ['checkmark', 'success'],
};

interface NotificationRowProps {
  notification: AppNotification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const colors = useColors();
  const age = useFormatters().formatAge(notification.createdAt);
  const actorName = usePlayerName(notification.actorId);
  const { title, body } = getNotificationText(t, notification, actorName);
  const [icon, markColor] = TYPE_MARKS[notification.type];
  const isUnread = !notification.read;

  return (
    <Touchable
      aria-label={[isUnread && t('unread'), title, body, age].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <Avatar name={actorName} size={44} />
        <View
          style={[
            styles.mark,
            { backgroundColor: colors[markColor], borderColor: colors.background },
          ]}
        >
          <Icon name={icon} size={12} color="background" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        {body ? (
          <Text variant="secondary" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
        <Text variant="secondary" color="textMuted">
          {age}
        </Text>
      </View>
      <View style={[styles.dot, isUnread && { backgroundColor: colors.accent }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 16, paddingVertical: 12 },
  mark: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  texts: { flex: 1 },
  dot: { width: 10, height: 10, alignSelf: 'center', borderRadius: radius.pill },
});
