import { expect, getControl, getText, test } from '../../support/browser';
import { expectScore, scoreRallies, startMatch, TEAM_NAMES } from '../scoring/matchActions';

test('hands a match to the simulated watch and takes it back', async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await getControl(page, 'Score without an account').click();
  await startMatch(page);
  await scoreRallies(page, 'A');

  await getControl(page, 'Development tools').click();
  await getControl(page, 'Take over on watch').click();
  await getControl(page, `Add to ${TEAM_NAMES.B} on watch`).click();
  await expect(getText(page, '1–1 · Harbour VC – North Stars')).toBeVisible();
  await getControl(page, 'Back to the app').click();
  await page.getByRole('button', { name: 'Take over', exact: true }).click();
  await scoreRallies(page, 'A');

  await expectScore(page, 2, 1);
});
