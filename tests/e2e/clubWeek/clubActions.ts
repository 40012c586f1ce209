import type { Page } from '@playwright/test';
import { expect, getControl, openTab } from '../../support/browser';
import { createTestAccount } from '../../support/users';

/** Creates the league's three teams. Harbour VC is the organiser and has the pass. */
export async function createTeams() {
  const [harbour, northStars, riverside] = await Promise.all([
    createTestAccount({ displayName: 'Harbour VC', hasPass: true }),
    createTestAccount({ displayName: 'North Stars' }),
    createTestAccount({ displayName: 'Riverside' }),
  ]);
  return { harbour, northStars, riverside };
}

export async function openCityLeague(page: Page): Promise<void> {
  await openTab(page, 'Leagues');
  await getControl(page, /^City League/).click();
  await expect(getControl(page, 'Standings', 'radio')).toBeVisible();
}

export async function openSettings(page: Page): Promise<void> {
  await getControl(page, 'Your profile').click();
  await getControl(page, 'Settings').click();
}

export async function goBack(page: Page): Promise<void> {
  await getControl(page, /^Back$/).click();
}

export async function answerDialog(page: Page, name: string): Promise<void> {
  await page.getByTestId('dialog').getByRole('button', { name }).click();
}

/** Presses Send link on `sender`, and opens the message's link on `recipient`. */
export async function sendLink(sender: Page, recipient: Page): Promise<void> {
  await getControl(sender, 'Send link').click();
  const link = await sender.evaluate(
    () => window.standIns.calls.sharedTexts.at(-1).match(/https:\S+/)[0],
  );
  await recipient.evaluate((url) => window.standIns.incomingLinks.openUrl(url), link);
}
