import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_MATCH_LIMIT, type PassProduct } from '../../../models/pass';
import { Button, EmptyState, Screen, Skeleton, Text } from '../../components/common';
import { BillingNotice } from '../../components/pass/BillingNotice';
import { OfferList } from '../../components/pass/OfferList';
import { PassHero } from '../../components/pass/PassHero';
import { PaywallLinks } from '../../components/pass/PaywallLinks';
import { useAccount } from '../../hooks/account/useAccount';
import { useBillingRequest, useOffers } from '../../hooks/pass/useBilling';
import { usePass } from '../../hooks/pass/usePass';
import { usePaywallExit } from '../../hooks/pass/usePaywallExit';

export function PaywallScreen() {
  const { t } = useTranslation(['pass', 'common', 'account']);
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  const { remainingFreeMatchCount } = usePass();
  const { data: offers = [], isFetching, isError, refetch } = useOffers();
  const request = useBillingRequest();
  const [selectedProduct, setSelectedProduct] = useState<PassProduct>('yearly');
  const offer = offers.find(({ product }) => product === selectedProduct) ?? offers[0];
  const isRestoring = request.isPending && request.variables === 'restore';
  const openSignIn = () => navigation.navigate('SignIn');
  usePaywallExit();

  function renderStoreProblem() {
    if (isError) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('offersFailed')}
          action={{ label: t('common:retry'), icon: 'refresh', onPress: refetch }}
        />
      );
    }
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }

  function renderFooter() {
    if (!isSignedIn) {
      return (
        <Button
          variant={offer ? 'primary' : 'secondary'}
          label={offer ? t('signInFirst') : t('account:signIn.action')}
          onPress={openSignIn}
        />
      );
    }
    if (!offer) return null;
    return (
      <>
        <BillingNotice outcome={request.data} error={request.error} />
        <Button
          label={t(`buy.${offer.product}`, { price: offer.displayPrice })}
          disabled={isRestoring}
          isLoading={request.isPending && !isRestoring}
          onPress={() => request.mutate(offer.product)}
        />
      </>
    );
  }

  return (
    <Screen title={t('name')} footer={renderFooter()}>
      {!offer && !isFetching && renderStoreProblem()}
      <PassHero
        headline={
          remainingFreeMatchCount === 0
            ? t('headline.limitReached', { limit: FREE_MATCH_LIMIT })
            : t('headline.default')
        }
      />
      {offer && (
        <OfferList
          offers={offers}
          selectedProduct={offer.product}
          isDisabled={request.isPending}
          onSelect={setSelectedProduct}
        />
      )}
      {!offer && isFetching && <Skeleton rowCount={3} cardHeight={62} />}
      <Text variant="secondary" color="textMuted" align="center">
        {offer &&
          `${offer.product === 'lifetime' ? t('terms.lifetime') : t('terms.subscription')} `}
        {t('alwaysFree')}
      </Text>
      {offer && (
        <PaywallLinks
          isRestoreDisabled={request.isPending}
          isRestoring={isRestoring}
          onRestore={isSignedIn ? () => request.mutate('restore') : openSignIn}
        />
      )}
    </Screen>
  );
}
