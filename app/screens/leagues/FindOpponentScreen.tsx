import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import { PlayerSearch } from '../../components/community/PlayerSearch';
import type { ScreenProps } from '../../navigation/params';

export function FindOpponentScreen({ navigation }: ScreenProps<'FindOpponent'>) {
  const { t } = useTranslation('leagues');
  return (
    <Screen title={t('challenge.find')}>
      <PlayerSearch
        autoFocus
        placeholder={
          <EmptyState
            icon="search"
            title={t('challenge.findTitle')}
            message={t('challenge.findMessage')}
          />
        }
        onSelect={({ id }) => navigation.navigate('Challenge', { userId: id })}
      />
    </Screen>
  );
}
