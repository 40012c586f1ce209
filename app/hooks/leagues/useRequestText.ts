import { useTranslation } from 'react-i18next';

import type { LeagueRequest } from '../../../models/leagues';
import { useAccount } from '../account/useAccount';
import { usePublicProfile } from '../community/usePublicProfile';
import { joinDetails, useLeagueText } from './useLeagueText';

/** Words a request from the user's side, whether they sent or received it. */
export function useRequestText(request: LeagueRequest): { title: string; subtitle: string } {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const { formatSchedule } = useLeagueText();
  const isSender = request.senderId === userId;
  const { data: player } = usePublicProfile(isSender ? request.recipientId : request.senderId);
  const handle = player && `@${player.username}`;

  if (request.type === 'challenge') {
    const { terms, senderName, recipientName } = request;
    return {
      title: isSender ? recipientName : senderName,
      subtitle: joinDetails(handle, t(`format.${terms.format}`), formatSchedule(terms)),
    };
  }
  if (request.type === 'joinRequest') {
    return isSender
      ? { title: request.leagueName, subtitle: request.teamName }
      : { title: request.teamName, subtitle: joinDetails(handle, request.leagueName) };
  }
  return isSender
    ? { title: player?.displayName ?? '…', subtitle: joinDetails(handle) }
    : { title: request.leagueName, subtitle: handle ? t('request.from', { player: handle }) : '' };
}
