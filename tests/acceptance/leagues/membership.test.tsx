import { screen } from '@testing-library/react-native';
import { writeLeague } from '../../../dev/seed/leagueWriter';
import { formatInviteCode, sendLeagueRequestCallable } from '../../../models/leagues';
import { callAs, writeFixtureLeague } from '../../support/leagues';
import { answerDialog, openAsGuest, openTab, pressButton } from '../../support/renderApp';
import { createTestUser, createUniqueName, type TestUser } from '../../support/users';
import { chooseMenuAction, fillField, openCityLeague, openLeaguesTab } from './leagueActions';

let organiser: TestUser, player: TestUser;

beforeEach(async () => {
  [organiser, player] = await Promise.all([
    createTestUser({ displayName: 'Riverside' }),
    createTestUser({ displayName: 'Old Town', matchesStarted: 2 }),
  ]);
});

test('acceptance check 5: League join still works', async () => {
  const { league } = await writeLeague({ teams: [organiser] });
  await openLeaguesTab(player);

  await pressButton('Join with code');
  await fillField('League code', formatInviteCode(league.inviteCode).toLowerCase());
  await pressButton('Join league');

  expect(await screen.findByLabelText(/^1\. Old Town/)).toBeOnTheScreen();
});

test('a code with a look-alike character is explained', async () => {
  await openLeaguesTab(player);

  await pressButton('Join with code');
  await fillField('League code', 'ACDE-346O');

  expect(await screen.findByText(/isn’t a league code/)).toBeOnTheScreen();
});

test('a team name that is taken is explained', async () => {
  const { league } = await writeLeague({ teams: [organiser] });
  await openLeaguesTab(player);
  await pressButton('Join with code');
  await fillField('League code', league.inviteCode);

  await fillField('Your team’s name', 'riverside');
  await pressButton('Join league');

  expect(await screen.findByText('Another team in this league has that name.')).toBeOnTheScreen();
});

test('accepting an invitation opens the league', async () => {
  const { league } = await writeLeague({ teams: [organiser] });
  await callAs(organiser, sendLeagueRequestCallable, {
    type: 'invitation',
    leagueId: league.id,
    recipientId: player.userId,
  });
  await openLeaguesTab(player);

  await pressButton('Accept');
  await pressButton('Join league');

  expect(await screen.findByLabelText(/^1\. Old Town/)).toBeOnTheScreen();
});

test('a player finds a local league by its town and asks to join', async () => {
  const town = createUniqueName();
  await writeLeague({ teams: [organiser], town });
  await openLeaguesTab(player);
  await pressButton('Join with code');
  await pressButton('Find a local league');

  await fillField('League name or town', town.toUpperCase());
  await pressButton(/^City League/);
  await pressButton('Ask to join');

  expect(await screen.findByText(/Best of 3 · Request sent/)).toBeOnTheScreen();
});

test('the organiser accepts a join request', async () => {
  const { league } = await writeLeague({ teams: [organiser], town: createUniqueName() });
  await callAs(player, sendLeagueRequestCallable, {
    type: 'joinRequest',
    leagueId: league.id,
    teamName: 'Hopefuls',
  });
  await openCityLeague(organiser);

  await pressButton('Accept');

  expect(await screen.findByLabelText(/^1\. Hopefuls/)).toBeOnTheScreen();
});

test('leaving returns to an empty list of leagues', async () => {
  await writeFixtureLeague(organiser, player);
  await openCityLeague(player);

  await chooseMenuAction('Leave league');
  await answerDialog('Leave league');

  expect(await screen.findByText('No leagues yet')).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await openAsGuest();

  await openTab('Leagues');

  expect(await screen.findByText(/^Sign in to join leagues/)).toBeOnTheScreen();
});
