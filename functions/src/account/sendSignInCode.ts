import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { logger } from 'firebase-functions';
import { sendSignInCodeCallable } from '../../../models/account';
import { buildLink } from '../../../models/sharing/links';
import { createPublicCallable, createRequestError } from '../callable';
import type { FunctionDependencies } from '../dependencies';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { createSignInCode } from './signInCodes';
import { createSignInMail } from './signInMail';

const ADDRESS_HOURLY_LIMIT: RateLimit = {
  action: 'signInCodeHourly',
  maxCount: 5,
  windowMs: millisecondsInHour,
};
const ADDRESS_DAILY_LIMIT: RateLimit = {
  action: 'signInCodeDaily',
  maxCount: 10,
  windowMs: millisecondsInDay,
};
/** Allows a whole club to sign in on one sports hall's Wi-Fi. */
const CLIENT_LIMIT: RateLimit = {
  action: 'signInCodeClient',
  maxCount: 100,
  windowMs: millisecondsInHour,
};

/** Never looks the address up, so neither the response nor its timing reveals an account. */
export function createSendSignInCode(dependencies: FunctionDependencies) {
  return createPublicCallable(
    sendSignInCodeCallable,
    async ({ email, language }, { rawRequest }) => {
      // Google's front end appends the caller's address; earlier entries are the caller's own input.
      const clientAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
      if (clientAddress) await consumeRateLimit(CLIENT_LIMIT, clientAddress);
      await consumeRateLimit(ADDRESS_HOURLY_LIMIT, email);
      await consumeRateLimit(ADDRESS_DAILY_LIMIT, email);

      const code = await createSignInCode(email);
      const link = buildLink(dependencies.linkOrigin, { kind: 'emailSignIn', email, code });
      try {
        await dependencies.mailer.sendMail(createSignInMail({ email, code, link, language }));
      } catch (error) {
        logger.error('sendSignInCode: mailer.sendMail failed', error);
        throw createRequestError(
          'unavailable',
          'mail-failed',
          'sendSignInCode: the SMTP server did not accept the message',
        );
      }
      return {};
    },
    { secrets: dependencies.secrets.mailer },
  );
}
