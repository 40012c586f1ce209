import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AppNotification } from '../../../models/notifications';
import { ApiError, getErrorReason } from '../../api/apiError';
import { markNotificationRead } from '../../api/notifications/notifications';
import { useServices } from '../../context/ServicesContext';
import type { RootNavigation } from '../../navigation/params';
import { useToast } from '../common/useToast';

function openSubject(navigation: RootNavigation, notification: AppNotification): void {
  switch (notification.type) {
    case 'like':
    case 'comment':
      return navigation.navigate('MatchPost', { matchId: notification.matchId });
    case 'follow':
      return navigation.navigate('Profile', { userId: notification.actorId });
    case 'leagueInvite':
    case 'leagueJoinRequest':
      return navigation.navigate('Tabs', { screen: 'Leagues' }, { pop: true });
    case 'leagueJoinAccepted':
    case 'leagueHandedOver':
    case 'leagueSeasonStarted':
      return navigation.navigate('LeagueDetail', { leagueId: notification.leagueId });
    case 'challenge':
      return navigation.navigate('WorldRanking');
    default:
      return navigation.navigate('Fixture', {
        leagueId: notification.leagueId,
        fixtureId: notification.fixtureId,
      });
  }
}

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: AppNotification) => void {
  const navigation = useNavigation<RootNavigation>();
  const { backend } = useServices();
  const { showError } = useToast();
  return useCallback(
    (notification) => {
      openSubject(navigation, notification);
      if (notification.read) return;
      markNotificationRead(backend, notification.id).catch((error: unknown) => {
        // The rules refuse the update when the notification was deleted with its subject.
        showError(
          getErrorReason(error) === 'forbidden'
            ? new ApiError('subject-gone', `notificationId=${notification.id} is deleted`)
            : error,
        );
      });
    },
    [navigation, backend, showError],
  );
}
