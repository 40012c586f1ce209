import { act, fireEvent, screen } from '@testing-library/react-native';

import { readMatch } from '../../../functions/src/matches/matchDocuments';
import { MAX_NOTE_LENGTH } from '../../../models/matches';
import { answerDialog, pressButton, restartApp } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';
import { chooseMenuItem, scoreRallies, startGuestMatch } from '../scoring/matchActions';
import { openMatchDetail, openOwnMatchDetail } from './logbookActions';

async function typeInto(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

function waitForServerMatch(matchId: string, expected: object) {
  return act(() => waitUntil(async () => expect(await readMatch(matchId)).toMatchObject(expected)));
}

test('shows every set', async () => {
  await openOwnMatchDetail();

  expect(screen.getByLabelText(/Final, 2–0, Set 1: 25 to 20, Set 2: 25 to 20$/)).toBeOnTheScreen();
});

test('saves a trimmed opponent and venue, and renames the team with the opponent', async () => {
  const { matchId } = await openOwnMatchDetail();
  await pressButton('Opponent, Old Town');

  await typeInto('Opponent', ' Étoile ');
  await typeInto('Venue', 'Harbour Hall ');
  await pressButton('Save');

  await waitForServerMatch(matchId, {
    opponent: 'Étoile',
    teamBName: 'Étoile',
    venueText: 'Harbour Hall',
  });
});

test('keeps a scoreboard name that differs from the opponent', async () => {
  const { matchId } = await openOwnMatchDetail({ teamBName: 'OT 2' });
  await pressButton('Opponent, Old Town');

  await typeInto('Opponent', 'Old Town VC');
  await pressButton('Save');

  await waitForServerMatch(matchId, { opponent: 'Old Town VC', teamBName: 'OT 2' });
});

test('refuses a blank opponent', async () => {
  await openOwnMatchDetail({ teamBName: 'OT 2' });
  await pressButton('Opponent, Old Town');

  await typeInto('Opponent', '  ');
  await pressButton('Save');

  expect(await screen.findByText('Enter a name of up to 40 characters.')).toBeOnTheScreen();
});

test('refuses notes past the limit and keeps the text', async () => {
  const notes = 'a'.repeat(MAX_NOTE_LENGTH + 1);
  await openOwnMatchDetail();
  await pressButton(/^Notes,/);

  await typeInto('Notes', notes);
  await pressButton('Save');

  await screen.findByText('Use at most 2,000 characters.');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
});

test('asks before it discards typed notes', async () => {
  await openOwnMatchDetail();
  await pressButton(/^Notes,/);
  await typeInto('Notes', 'Short serves worked');

  await pressButton('Close');
  await answerDialog('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Short serves worked');
});

test('notes saved offline are there after a restart', async () => {
  const app = await openOwnMatchDetail();
  act(() => app.services.network.setConnected(false));
  await pressButton(/^Notes,/);
  await typeInto('Notes', 'Short serves worked');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Notes, Short serves worked' });

  restartApp(app);
  await openMatchDetail();

  expect(screen.getByRole('button', { name: 'Notes, Short serves worked' })).toBeOnTheScreen();
});

test('changes the visibility with an option that says who sees what', async () => {
  const { matchId } = await openOwnMatchDetail();

  await pressButton('Who can see it, Only me');
  await pressButton(/^Followers, Your followers see .* Never your notes/, 'radio');

  await waitForServerMatch(matchId, { visibility: 'followers' });
});

test('resumes a match that was ended early', async () => {
  const app = await startGuestMatch();
  scoreRallies('AAB');
  await chooseMenuItem(/^End match/);
  await answerDialog('End match');
  restartApp(app);
  await openMatchDetail('Away');

  await pressButton('Resume match');

  expect(await screen.findAllByLabelText(/^Point for/)).toHaveLength(2);
});
