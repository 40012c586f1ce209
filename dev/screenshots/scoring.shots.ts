import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Team } from '../../models/scoring';
import {
  createLogWithSets,
  createRallyInputs,
  createSetWinners,
  type SetPoints,
} from '../../models/scoring/testing';
import { expect, getControl } from '../../tests/support/browser';
import { createSharedMatch } from '../../tests/support/sharedMatch';
import { createTestAccount } from '../../tests/support/users';
import { test } from './fixtures';

const NAMES = { A: 'Harbour VC', B: 'North Stars' };
const LONG_NAMES = {
  A: 'Volleyballgemeinschaft Hafenstadt Nord 2',
  B: 'Büyükşehir Belediyesi Gençlik ve Spor SK',
};
const LINEUPS = { A: [7, 12, 2, 16, 1, 4], B: [10, 16, 23, 5, 9, 18] };

/** Drives the New match and live screens in the language of `t`. */
function createDriver(page: Page, t: TFunction, names: Record<Team, string>) {
  const press = (key: string, values = {}) => getControl(page, t(key, values)).click();
  return {
    press,
    async enterNames() {
      await getControl(page, t('scoring:newMatch.ownTeam'), 'textbox').fill(names.A);
      await getControl(page, t('scoring:newMatch.opposingTeam'), 'textbox').fill(names.B);
      await getControl(page, t('scoring:newMatch.bo5'), 'radio').click();
    },
    async enterLineup(team: Team) {
      await page
        .getByRole('radiogroup', { name: t('scoring:lineup.team'), exact: true })
        .getByRole('radio', { name: names[team] })
        .click();
      for (const [index, playerNumber] of LINEUPS[team].entries()) {
        await getControl(
          page,
          t('scoring:lineup.position', { team: names[team], position: index + 1 }),
          'textbox',
        ).fill(String(playerNumber));
      }
    },
    async score(...points: SetPoints) {
      for (const winner of createSetWinners(points)) {
        await page
          .getByLabel(t('scoring:board.addPoint', { team: names[winner] }))
          .dispatchEvent('click');
      }
    },
    async openMenuItem(key: string) {
      await press('scoring:board.more');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t(key) })
        .click();
    },
    async closeSheet() {
      await page
        .getByRole('dialog')
        .last()
        .getByRole('button', { name: t('close'), exact: true })
        .click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    async rotate() {
      const { width, height } = page.viewportSize();
      await page.setViewportSize({ width: height, height: width });
    },
  };
}

test.slow();

test('new match, live score and sheets', async ({ openPhone, t, capture }) => {
  const page = await openPhone((await createTestAccount({ hasPass: true })).userId);
  const { press, enterNames, enterLineup, score, openMenuItem, closeSheet, rotate } = createDriver(
    page,
    t,
    NAMES,
  );
  await press('home:newMatch');
  await capture(page, 'scoring-new-match-empty');
  await enterNames();
  await press('scoring:lineup.title');
  await enterLineup('B');
  await enterLineup('A');
  await capture(page, 'scoring-new-match-lineups');
  await press('scoring:newMatch.start');

  await score(25, 20);
  await capture(page, 'scoring-set-break');
  await press('scoring:setBreak.start', { set: 2 });
  await score(18, 25);
  await press('scoring:setBreak.start', { set: 3 });
  await score(24, 22);
  await capture(page, 'scoring-live');
  await rotate();
  await capture(page, 'scoring-landscape');
  await rotate();
  await press('scoring:board.timeoutLabel', { team: NAMES.B, remaining: 2 });
  await capture(page, 'scoring-timeout');

  await press('scoring:board.more');
  await capture(page, 'scoring-menu');
  await closeSheet();
  await openMenuItem('scoring:substitution.title');
  await press('scoring:court.player', { team: NAMES.A, position: 3, number: 7 });
  await capture(page, 'scoring-substitution');
  await closeSheet();
  for (const [key, name] of [
    ['rallyLog', 'rally-log'],
    ['lineup', 'lineups'],
    ['firstServer', 'first-server'],
  ]) {
    await openMenuItem(`scoring:${key}.title`);
    await capture(page, `scoring-${name}`);
    await closeSheet();
  }

  await press('scoring:board.pause');
  await press('home:newMatch');
  await capture(page, 'scoring-new-match');
  await press('scoring:newMatch.details');
  await getControl(page, t('scoring:newMatch.club'), 'textbox').scrollIntoViewIfNeeded();
  await capture(page, 'scoring-new-match-details');
});

test('deciding set with long names', async ({ openPhone, t, capture }) => {
  const page = await openPhone((await createTestAccount()).userId);
  const { press, enterNames, score, rotate } = createDriver(page, t, LONG_NAMES);
  await press('home:newMatch');
  await enterNames();
  await capture(page, 'scoring-new-match-long-names');
  await press('scoring:newMatch.start');
  await capture(page, 'scoring-live-long-names');
  for (const set of [2, 3, 4, 5]) {
    await (set % 2 === 0 ? score(25, 10) : score(11, 25));
    if (set < 5) await press('scoring:setBreak.start', { set });
  }

  await getControl(page, LONG_NAMES.A, 'radio').click();
  await capture(page, 'scoring-toss');
  await rotate();
  await capture(page, 'scoring-landscape-toss');
  await rotate();
  await press('scoring:setBreak.start', { set: 5 });
  await page.evaluate(() => window.standIns.network.setConnected(false));
  await score(8, 5);
  await capture(page, 'scoring-side-change-offline');
  await rotate();
  await capture(page, 'scoring-landscape-side-change');
  await rotate();

  await press('scoring:board.close');
  await capture(page, 'home-resume-long-names');
  await press('home:resume.action');
  await score(7, 4);
  await getControl(page, t('home:summary.shareCard')).waitFor();
  await capture(page, 'home-summary-long-names');
});

test("a co-scorer's view", async ({ openPhone, t, capture }) => {
  const { userId } = await createTestAccount();
  const log = createLogWithSets([
    [25, 20],
    [21, 24],
  ]);
  const { sendCommands } = await createSharedMatch(log, {
    participantIds: [userId],
    coScorerIds: [userId],
  });
  const page = await openPhone(userId);
  const { rotate } = createDriver(page, t, NAMES);
  await getControl(page, /^Harbour VC.*North Stars/).click();
  await capture(page, 'scoring-viewer');
  await rotate();
  await capture(page, 'scoring-viewer-landscape');
  await rotate();

  await sendCommands({ type: 'pauseMatch' });
  await capture(page, 'scoring-viewer-paused');
  await sendCommands({ type: 'resumeMatch' }, ...createRallyInputs('B'));
  await capture(page, 'scoring-viewer-break');
  await sendCommands(
    { type: 'setFirstServer', setIndex: 3, team: 'A' },
    ...createRallyInputs(createSetWinners([15, 11])),
  );
  await capture(page, 'scoring-viewer-result');
});
