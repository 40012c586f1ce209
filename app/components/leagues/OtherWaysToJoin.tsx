import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../common';

export function OtherWaysToJoin() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  return (
    <ListGroup title={t('join.noCode')}>
      <ListRow
        icon="qr-code-outline"
        title={t('join.scan')}
        onPress={() => navigation.dispatch(StackActions.replace('Scan'))}
      />
      <ListRow
        icon="search"
        title={t('find.title')}
        onPress={() => navigation.dispatch(StackActions.replace('FindLeague'))}
      />
    </ListGroup>
  );
}
