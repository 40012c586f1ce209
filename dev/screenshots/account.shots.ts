import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getControl, getText } from '../../tests/support/browser';
import { getWrongCode, readSignInCode } from '../../tests/support/signInMail';
import { createTestAccount, createUniqueEmail } from '../../tests/support/users';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

async function openSettings(page: Page, t: TFunction): Promise<void> {
  await getControl(page, t('home:profile')).click();
  await getControl(page, t('account:settings.title')).click();
}

test('welcome', async ({ openPhone, capture, t }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).waitFor();
  await capture(page, 'account-welcome');
  await getControl(page, t('account:language')).click();
  await capture(page, 'account-language');
});

test('e-mail and username', async ({ openPhone, capture, t, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/Failed to load resource/);
  const email = createUniqueEmail();
  const page = await openPhone();
  await getControl(page, t('account:signIn.email')).click();
  await getControl(page, t('account:email.send')).click();
  await capture(page, 'account-email-invalid');

  await getControl(page, t('account:email.label'), 'textbox').fill(email);
  await getControl(page, t('account:email.send')).click();
  const codeField = getControl(page, t('account:code.label'), 'textbox');
  await codeField.fill('481');
  await capture(page, 'account-code');

  const code = await readSignInCode(email);
  await codeField.fill(getWrongCode(code));
  await getText(page, t('account:errors.sign-in-code-wrong')).waitFor();
  await capture(page, 'account-code-wrong');

  await codeField.fill(code);
  const usernameField = getControl(page, t('account:username.label'), 'textbox');
  await usernameField.waitFor();
  await capture(page, 'account-username');
  for (const [status, username] of [
    ['taken', 'harbour_vc'],
    ['available', 'lakeside_vc'],
  ] as const) {
    await usernameField.fill(username);
    await getText(page, t(`account:username.status.${status}`, { username })).waitFor();
    await capture(page, `account-username-${status}`);
  }

  await page.route('**/checkUsername', (route) => route.abort());
  await usernameField.fill('hillcrest');
  await getControl(page, t('retry')).waitFor();
  await capture(page, 'account-username-retry');
});

test('guest settings', async ({ openPhone, capture, t }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  await getControl(page, t('home:settings')).click();
  await capture(page, 'account-settings-guest');

  const screens = [
    ['privacy', 'close'],
    ['export', 'back'],
    ['licences', 'back'],
  ] as const;
  for (const [name, exitKey] of screens) {
    await getControl(page, t(`account:${name}.title`)).click();
    await capture(page, `account-${name}`);
    await getControl(page, new RegExp(`^${t(exitKey)}$`)).click();
  }
  await getControl(page, t('account:privacy.title')).click();
  await getControl(page, t('account:legal.privacyPolicy'), 'link').scrollIntoViewIfNeeded();
  await capture(page, 'account-privacy-end');
  await getControl(page, t('close')).click();

  await getControl(page, t('account:signIn.action')).click();
  await capture(page, 'account-sign-in');
});

test('settings', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.harbour.userId);
  await openSettings(page, t);
  await capture(page, 'account-settings');
  await getControl(page, t('account:deletion.title')).scrollIntoViewIfNeeded();
  await capture(page, 'account-settings-end');
  await getControl(page, t('account:deletion.title')).click();
  await capture(page, 'account-delete');
});

test('long name', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount({
    displayName: 'Volleyballgemeinschaft Friedrichshafen 2',
  });
  const page = await openPhone(userId);
  await openSettings(page, t);
  await capture(page, 'account-settings-long-name');
  await getControl(page, t('account:displayName.title')).click();
  await capture(page, 'account-edit-name');
});
