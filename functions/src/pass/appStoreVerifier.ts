import {
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { logger } from 'firebase-functions';
import { z } from 'zod';
import { findPassProduct } from '../../../models/pass';
import type { StorePurchase, StoreVerifier } from './storeVerifier';

/** The clients of one App Store environment, production or sandbox. */
export interface AppStoreClients {
  api: AppStoreServerAPIClient;
  signatures: SignedDataVerifier;
}

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

function convertToPurchase(
  payload: JWSTransactionDecodedPayload,
  gracePeriodEnd?: number,
): StorePurchase | null {
  const { originalTransactionId, productId, expiresDate, revocationDate } =
    transactionSchema.parse(payload);
  const product = findPassProduct(productId);
  if (!product) return null;
  return {
    originalTransactionId,
    product,
    expiresAt: product === 'lifetime' ? null : z.number().parse(gracePeriodEnd ?? expiresDate),
    isRevoked: revocationDate !== undefined,
  };
}

async function fetchLifetimePurchase({ api, signatures }: AppStoreClients, transactionId: string) {
  const { signedTransactionInfo } = await api.getTransactionInfo(transactionId);
  return convertToPurchase(
    await signatures.verifyAndDecodeTransaction(z.string().parse(signedTransactionInfo)),
  );
}

async function fetchSubscription(
  { api, signatures }: AppStoreClients,
  originalTransactionId: string,
) {
  const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo) return null;

  const renewal =
    latest.status === Status.BILLING_GRACE_PERIOD && latest.signedRenewalInfo
      ? await signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
      : null;
  const transaction = await signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  return convertToPurchase(transaction, renewal?.gracePeriodExpiresDate);
}

/** A signed transaction may predate a renewal or a refund, so the state comes from Apple's server. */
async function fetchPurchase(clients: AppStoreClients, signedTransaction: string) {
  const payload = await clients.signatures.verifyAndDecodeTransaction(signedTransaction);
  const { transactionId, originalTransactionId, productId } = transactionSchema.parse(payload);
  const product = findPassProduct(productId);
  if (!product) return null;
  return product === 'lifetime'
    ? fetchLifetimePurchase(clients, transactionId)
    : fetchSubscription(clients, originalTransactionId);
}

async function fetchNotifiedPurchase(clients: AppStoreClients, signedPayload: string) {
  const { data } = await clients.signatures.verifyAndDecodeNotification(signedPayload);
  return data?.signedTransactionInfo ? fetchPurchase(clients, data.signedTransactionInfo) : null;
}

function isRejectedSignature(error: unknown): error is VerificationException {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** Tries each environment in turn: App Review buys in the sandbox with the production build. */
export function createAppStoreVerifier(getEnvironments: () => AppStoreClients[]): StoreVerifier {
  async function findPurchase(
    fetchFromEnvironment: (clients: AppStoreClients) => Promise<StorePurchase | null>,
  ) {
    const statuses: string[] = [];
    for (const clients of getEnvironments()) {
      try {
        return await fetchFromEnvironment(clients);
      } catch (error) {
        if (!isRejectedSignature(error)) throw error;
        statuses.push(VerificationStatus[error.status]);
      }
    }
    logger.warn('findPurchase: every environment rejected the signed data', { statuses });
    return null;
  }

  return {
    verifyTransaction: (signedTransaction) =>
      findPurchase((clients) => fetchPurchase(clients, signedTransaction)),
    verifyNotification: (signedPayload) =>
      findPurchase((clients) => fetchNotifiedPurchase(clients, signedPayload)),
  };
}
