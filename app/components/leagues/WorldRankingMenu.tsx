import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeLeagueMemberCallable, WORLD_LEAGUE_ID, type Member } from '../../../models/leagues';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useLeagueAction } from '../../hooks/leagues/useLeagueMutation';
import { ActionSheet, IconButton } from '../common';
import { RenameTeamSheet } from './RenameTeamSheet';

interface WorldRankingMenuProps {
  ownMember: Member;
}

export function WorldRankingMenu({ ownMember }: WorldRankingMenuProps) {
  const { t } = useTranslation(['leagues', 'common']);
  const confirm = useConfirm();
  const removal = useLeagueAction(removeLeagueMemberCallable);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function leaveRanking() {
    const isConfirmed = await confirm({
      title: t('world.leaveTitle'),
      message: t('world.leaveMessage'),
      confirmLabel: t('world.leave'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ leagueId: WORLD_LEAGUE_ID, memberId: ownMember.userId });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:more')}
        disabled={removal.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('world.title')}
        onClose={closeSheet}
        actions={[
          {
            icon: 'create-outline',
            label: t('teamName.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          {
            icon: 'exit-outline',
            label: t('world.leave'),
            isDestructive: true,
            onPress: leaveRanking,
          },
        ]}
      />
      <RenameTeamSheet
        isVisible={openSheet === 'rename'}
        leagueId={WORLD_LEAGUE_ID}
        initialName={ownMember.teamName}
        onClose={closeSheet}
      />
    </>
  );
}
