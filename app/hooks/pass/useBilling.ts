import { useMutation, useQuery } from '@tanstack/react-query';
import { isPassActive, type PassProduct } from '../../../models/pass';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';

export type BillingOutcome = 'active' | 'notFound' | 'pending' | 'cancelled';

export function useOffers() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['pass', 'offers'],
    queryFn: () => billing.getOffers(),
    retry: false,
    gcTime: 0,
  });
}

/** Buys a product or restores earlier purchases for the signed-in user. */
export function useBillingRequest() {
  const { billing } = useServices();
  const { account } = useStores();
  return useMutation({
    async mutationFn(request: PassProduct | 'restore'): Promise<BillingOutcome> {
      const { userId, setEntitlement } = account.getState();
      const result = await (request === 'restore' ? billing.restore() : billing.purchase(request));
      if (result.status !== 'verified') return result.status;
      if (!userId || !isPassActive(result.entitlement, Date.now())) return 'notFound';
      // Firestore's listener may still be reconnecting after the store's sheet.
      setEntitlement(userId, result.entitlement);
      return 'active';
    },
  });
}
