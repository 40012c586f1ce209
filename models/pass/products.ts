import { passProductSchema, type PassProduct } from './entitlement';

const STORE_PRODUCT_ID_PREFIX = 'rallyline.pass.';

/** Returns the product id as registered in App Store Connect. */
export function getStoreProductId(product: PassProduct): string {
  return STORE_PRODUCT_ID_PREFIX + product;
}

/** Returns null when storeProductId is not a pass. */
export function findPassProduct(storeProductId: string): PassProduct | null {
  return (
    passProductSchema.options.find((product) => getStoreProductId(product) === storeProductId) ??
    null
  );
}
