import { useAccount } from '../../hooks/account/useAccount';
import { Avatar } from '../common';

interface PlayerAvatarProps {
  userId: string;
  name: string | null;
  size?: number;
}

/** An avatar that takes the accent colour when it is the user's own. */
export function PlayerAvatar({ userId, name, size }: PlayerAvatarProps) {
  const isOwn = useAccount().userId === userId;
  return (
    <Avatar
      name={name}
      size={size}
      background={isOwn ? 'accentSurface' : 'border'}
      color={isOwn ? 'accentText' : 'text'}
    />
  );
}
