import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { PlayerSearch } from '../../components/community/PlayerSearch';
import type { ScreenProps } from '../../navigation/params';

export function FindOpponentScreen({ navigation }: ScreenProps<'FindOpponent'>) {
  const { t } = useTranslation('leagues');
  return (
    <Screen title={t('challenge.find')}>
      <PlayerSearch onSelect={({ id }) => navigation.navigate('Challenge', { userId: id })} />
    </Screen>
  );
}
