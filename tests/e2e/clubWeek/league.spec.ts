import { writeLeague } from '../../../dev/seed/leagueWriter';
import { expect, getControl, getText, openTab, test } from '../../support/browser';
import { createTeams, goBack, openCityLeague, sendLink } from './clubActions';

test('Back from a new league returns to a list that shows it', async ({ openPhone }) => {
  const { harbour } = await createTeams();
  const page = await openPhone(harbour.userId);
  await openTab(page, 'Leagues');

  await getControl(page, /^Create$/).click();
  await getControl(page, 'League name', 'textbox').fill('Winter Cup');
  await getControl(page, 'Create league').click();
  await expect(getText(page, 'Your league needs teams')).toBeVisible();
  await goBack(page);

  await expect(getControl(page, /^Winter Cup/)).toBeVisible();
});

test('a team that joins by link appears in the organiser’s table', async ({ openPhone }) => {
  const { harbour, northStars } = await createTeams();
  await writeLeague({ teams: [harbour] });
  const [organiser, invitee] = await Promise.all([
    openPhone(harbour.userId),
    openPhone(northStars.userId),
  ]);
  await openCityLeague(organiser);
  await getControl(organiser, /^Invite/).click();

  await sendLink(organiser, invitee);
  await getControl(invitee, 'Join league').click();

  await expect(getControl(invitee, /^\d\. Harbour VC/)).toBeVisible();
  await getControl(organiser, 'Close').click();
  await expect(getControl(organiser, /^\d\. North Stars/)).toBeVisible();
});

test('a team invited by username joins from its notification', async ({ openPhone }) => {
  const { harbour, northStars, riverside } = await createTeams();
  await writeLeague({ teams: [harbour, northStars] });
  const [organiser, invitee] = await Promise.all([
    openPhone(harbour.userId),
    openPhone(riverside.userId),
  ]);
  await openCityLeague(organiser);
  await getControl(organiser, /^Invite/).click();
  await getControl(organiser, 'By username', 'radio').click();
  await getControl(organiser, /username/i, 'textbox').fill(riverside.username);
  await getText(organiser, `@${riverside.username}`).click();

  await getControl(invitee, 'Notifications, 1 unread').click();
  await getControl(invitee, 'Harbour VC invited you to a league').click();
  await getControl(invitee, 'Accept').click();
  await getControl(invitee, 'Join league').click();

  await expect(getControl(invitee, /^\d\. Riverside/)).toBeVisible();
});

test('a round robin puts the next fixture on a member’s open Home', async ({ openPhone }) => {
  const { harbour, northStars, riverside } = await createTeams();
  await writeLeague({ teams: [harbour, northStars, riverside] });
  const [organiser, member] = await Promise.all([
    openPhone(harbour.userId),
    openPhone(northStars.userId),
  ]);
  await openCityLeague(organiser);

  await getControl(organiser, /^More$/).click();
  await getControl(organiser, 'Plan a round robin').click();
  await getControl(organiser, 'Create fixtures').click();

  await expect(getControl(member, /^Next: (Harbour VC|Riverside)/)).toBeVisible();
});
