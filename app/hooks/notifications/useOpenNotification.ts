import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AppNotification } from '../../../models/notifications';
import { ApiError, getErrorReason } from '../../api/apiError';
import { markNotificationRead } from '../../api/notifications/notifications';
import { useServices } from '../../context/ServicesContext';
import type { RootParams } from '../../navigation/params';
import { useDismissSheet } from '../common/useDismissSheet';
import { useToast } from '../common/useToast';

type ScreenTarget = { [Name in keyof RootParams]: [Name, RootParams[Name]] }[keyof RootParams];

function getSubjectScreen(notification: AppNotification): ScreenTarget {
  switch (notification.type) {
    case 'like':
    case 'comment':
      return ['MatchPost', { matchId: notification.matchId }];
    case 'follow':
      return ['Profile', { userId: notification.actorId }];
    case 'leagueInvite':
    case 'leagueJoinRequest':
      return ['Tabs', { screen: 'Leagues' }];
    case 'leagueJoinAccepted':
    case 'leagueHandedOver':
    case 'leagueSeasonStarted':
      return ['LeagueDetail', { leagueId: notification.leagueId }];
    case 'challenge':
      return ['WorldRanking', undefined];
    default:
      return ['Fixture', { leagueId: notification.leagueId, fixtureId: notification.fixtureId }];
  }
}

type NotificationSource = 'list' | 'alert';

function createOpenAction(notification: AppNotification, source: NotificationSource) {
  const [name, params] = getSubjectScreen(notification);
  if (name === 'Tabs') return StackActions.popTo(name, params);
  // An alert can be tapped on any screen. `navigate` would reuse a current screen of the same name,
  // and move its state, such as an unsent comment, to the new subject.
  return source === 'alert'
    ? StackActions.push(name, params)
    : CommonActions.navigate(name, params);
}

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(
  source: NotificationSource,
): (notification: AppNotification) => void {
  const navigation = useNavigation();
  const dismissSheet = useDismissSheet();
  const { backend } = useServices();
  const { showError } = useToast();
  return useCallback(
    (notification) => {
      if (source === 'alert') dismissSheet();
      navigation.dispatch(createOpenAction(notification, source));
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
    [navigation, dismissSheet, source, backend, showError],
  );
}
