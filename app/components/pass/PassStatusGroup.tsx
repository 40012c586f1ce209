import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { usePass } from '../../hooks/pass/usePass';
import { APPLE_SUBSCRIPTIONS_URL } from '../../services/pass/appleUrls';
import { LinkRow } from '../account/LinkRow';
import { Icon, ListGroup, ListRow } from '../common';

export function PassStatusGroup() {
  const { t } = useTranslation('pass');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { entitlement, isActive, remainingFreeMatchCount: count } = usePass();
  const date = entitlement?.expiresAt
    ? formatDate(entitlement.expiresAt, { day: 'numeric', month: 'long', year: 'numeric' })
    : null;

  if (!entitlement || !isActive) {
    const freeStatus = count === 0 ? t('free.usedUp') : t('free.remaining', { count });
    return (
      <ListGroup background="accentSurface">
        <ListRow
          icon="ticket-outline"
          title={t('name')}
          subtitle={date ? t('status.expired', { date }) : freeStatus}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="ticket-outline"
        title={t('name')}
        subtitle={
          date
            ? t('status.activeUntil', { product: t(`products.${entitlement.product}`), date })
            : t('status.lifetime')
        }
        trailing={<Icon name="checkmark-circle" color="success" />}
      />
      {date && (
        <LinkRow icon="card-outline" title={t('status.manage')} url={APPLE_SUBSCRIPTIONS_URL} />
      )}
    </ListGroup>
  );
}
