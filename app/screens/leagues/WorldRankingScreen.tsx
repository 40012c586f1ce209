import { useTranslation } from 'react-i18next';

import { AccountGate } from '../../components/account/AccountGate';
import { IconButton, Screen } from '../../components/common';
import { RankingList } from '../../components/leagues/RankingList';
import { WorldRankingMenu } from '../../components/leagues/WorldRankingMenu';
import { useOwnRank } from '../../hooks/leagues/leagueQueries';
import type { ScreenProps } from '../../navigation/params';

export function WorldRankingScreen({ navigation }: ScreenProps<'WorldRanking'>) {
  const { t } = useTranslation('leagues');
  const { data: ownMember } = useOwnRank();

  const actions = ownMember && (
    <>
      <IconButton
        icon="search"
        label={t('challenge.find')}
        onPress={() => navigation.navigate('FindOpponent')}
      />
      <WorldRankingMenu ownMember={ownMember} />
    </>
  );

  return (
    <Screen title={t('world.title')} actions={actions} isScrollable={false}>
      <AccountGate message={t('guestMessage')}>
        <RankingList />
      </AccountGate>
    </Screen>
  );
}
