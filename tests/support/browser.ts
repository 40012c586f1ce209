import '../../dev/emulatorEnvironment';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { PORTS } from '../../dev/config';
import { trackFirestoreChannels } from './firestoreChannels';

export { expect };

// react-native-web prints these for props that libraries pass and that are correct on a phone.
const PREVIEW_NOTICES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

interface BrowserFixtures {
  /** Console errors and warnings that the test causes on purpose. */
  expectedConsoleMessages: RegExp[];
  /** Opens the app on a new phone, signed in as `userId` if one is given. */
  openPhone(userId?: string): Promise<Page>;
}

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = base.extend<BrowserFixtures>({
  expectedConsoleMessages: async ({}, provide) => provide([]),

  openPhone: async ({ browser, expectedConsoleMessages }, provide) => {
    const closeFunctions: (() => Promise<void>)[] = [];
    const messages: string[] = [];

    await provide(async (userId) => {
      const page = await (await browser.newContext()).newPage();
      const endChannels = trackFirestoreChannels(page);
      closeFunctions.push(() => page.context().close().then(endChannels));
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      // Metro's sockets would reload the page whenever a file changes.
      await page.routeWebSocket(new RegExp(`:${PORTS.metro}/`), () => undefined);
      await page.goto('/?hideDevTools');
      if (userId) await signIn(page, userId);
      return page;
    });

    const ignoredPatterns = [...PREVIEW_NOTICES, ...expectedConsoleMessages];
    const unexpectedMessages = messages.filter(
      (message) => !ignoredPatterns.some((pattern) => pattern.test(message)),
    );
    for (const closePhone of closeFunctions) await closePhone();
    expect([...new Set(unexpectedMessages)]).toEqual([]);
  },
});

export async function signIn(page: Page, userId: string): Promise<void> {
  await page.evaluate((id) => window.signInAsUser(id), userId);
}

/** Finds a control on the top screen; the screens below it stay in the document. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Locator {
  return page.getByRole(role, { name }).filter({ visible: true }).last();
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByTestId(`tab-${name}`).click();
}
