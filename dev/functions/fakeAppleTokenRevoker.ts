import type { AppleTokenRevoker } from '../../functions/src/account/appleTokenRevoker';

export const REFUSED_AUTHORIZATION_CODE = 'refused-authorization-code';

export const fakeAppleTokenRevoker: AppleTokenRevoker = {
  async revokeAuthorization(authorizationCode) {
    if (authorizationCode === REFUSED_AUTHORIZATION_CODE) {
      throw new Error(`revokeAuthorization: authorizationCode=${authorizationCode} is invalid`);
    }
  },
};
