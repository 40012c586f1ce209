import { useTranslation } from 'react-i18next';
import { usePlayerActions } from '../../hooks/community/usePlayerActions';
import { Button } from '../common';

interface RemoveFollowerButtonProps {
  userId: string;
}

export function RemoveFollowerButton({ userId }: RemoveFollowerButtonProps) {
  const { t } = useTranslation('community');
  const { name, runAction, isPending } = usePlayerActions(userId);
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('removeFollower.confirm')}
      aria-label={t('removeFollower.label', { name })}
      isLoading={isPending}
      onPress={() => runAction('removeFollower')}
    />
  );
}
