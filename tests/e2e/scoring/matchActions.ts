import type { Page } from '@playwright/test';
import type { MatchFormat } from '../../../models/scoring';
import { createSetWinners, type SetPoints } from '../../../models/scoring/testing';
import { expect, getControl } from '../../support/browser';

export const TEAM_NAMES = { A: 'Harbour VC', B: 'North Stars' };

/** Starts a match of `TEAM_NAMES` from Home. Team A serves first. */
export async function startMatch(
  page: Page,
  { format = 'bo3' }: { format?: MatchFormat } = {},
): Promise<void> {
  await getControl(page, 'New match').click();
  await getControl(page, 'Your team', 'textbox').fill(TEAM_NAMES.A);
  await getControl(page, 'Opponent', 'textbox').fill(TEAM_NAMES.B);
  await getControl(page, format === 'bo3' ? 'Best of 3' : 'Best of 5', 'radio').click();
  await getControl(page, 'Start match').click();
  await expectScore(page, 0, 0);
}

/** Taps the panels for `winners`, such as `'AAB'`. */
export async function scoreRallies(page: Page, winners: string): Promise<void> {
  for (const winner of winners) await page.getByLabel(`Point for ${TEAM_NAMES[winner]}`).click();
}

export async function scoreSet(page: Page, ...points: SetPoints): Promise<void> {
  await scoreRallies(page, createSetWinners(points));
}

/** Passes on the scorer's board and on a viewer's. */
export async function expectScore(page: Page, pointsA: number, pointsB: number): Promise<void> {
  await expect(page.getByLabel(`${TEAM_NAMES.A}: ${pointsA} point`)).toBeVisible();
  await expect(page.getByLabel(`${TEAM_NAMES.B}: ${pointsB} point`)).toBeVisible();
}
