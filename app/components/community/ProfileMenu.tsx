import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBlocked } from '../../hooks/community/useBlockedIds';
import { usePlayerActions } from '../../hooks/community/usePlayerActions';
import { ActionSheet, IconButton } from '../common';
import { ReportSheet } from './ReportSheet';

interface ProfileMenuProps {
  userId: string;
  isFollower: boolean;
}

export function ProfileMenu({ userId, isFollower }: ProfileMenuProps) {
  const { t } = useTranslation(['community', 'common']);
  const isBlocked = useIsBlocked(userId);
  const { name, runAction } = usePlayerActions(userId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:more')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={name}
        onClose={closeSheet}
        actions={[
          isFollower && {
            label: t('removeFollower.action'),
            icon: 'person-remove-outline',
            onPress: () => runAction('removeFollower'),
          },
          {
            label: t('report.title.player'),
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          !isBlocked && {
            label: t('block.label', { name }),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => runAction('block'),
          },
        ]}
      />
      <ReportSheet
        subject={openSheet === 'report' ? { kind: 'player', userId } : null}
        onClose={closeSheet}
      />
    </>
  );
}
