import { useTranslation } from 'react-i18next';
import { usePublicProfile } from './usePublicProfile';

/** Returns a player's display name, or a neutral one while it is unknown. */
export function usePlayerName(userId: string): string {
  const { t } = useTranslation('community');
  const { data: player } = usePublicProfile(userId);
  return player?.displayName ?? t(player === null ? 'player.deleted' : 'player.unknown');
}
