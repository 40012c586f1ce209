import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import type { MatchDocument } from '../../../models/matches';
import { writeMatch } from '../../support/logbook';
import { createTestServices, openTab, renderApp } from '../../support/renderApp';
import { createTestUser } from '../../support/users';

/** Opens the app for a new user who owns `matches`. */
export async function openAppWithMatches(
  matches: Partial<MatchDocument>[],
  { hasPass = false } = {},
) {
  const user = await createTestUser({ hasPass });
  const { userId, backend } = user;
  const matchIds = await Promise.all(matches.map((match) => writeMatch(userId, match)));
  return { user, userId, matchIds, ...renderApp(createTestServices({ backend })) };
}

export async function findRow(opponent: string) {
  return within(await screen.findByTestId('match-list')).findByRole('button', {
    name: new RegExp(opponent),
  });
}

export async function waitForRows(...opponents: string[]): Promise<void> {
  await waitFor(() => {
    const rows = within(screen.getByTestId('match-list')).queryAllByRole('button', {
      name: /, \d–\d,/,
    });
    const labels = rows.map(({ props }) => props.accessibilityLabel.split(',')[0]);
    // The list recycles its rows, so their order in the tree is not their order on the screen.
    expect(labels.sort()).toEqual([...opponents].sort());
  });
}

export async function openMatchDetail(opponent = 'Old Town'): Promise<void> {
  await openTab('Logbook');
  await userEvent.press(await findRow(opponent));
  await screen.findByRole('button', { name: 'Summary' });
}

/** Opens the detail of a new user's only match, by default a win over Old Town. */
export async function openOwnMatchDetail(match: Partial<MatchDocument> = {}) {
  const app = await openAppWithMatches([match]);
  await openMatchDetail();
  return { ...app, matchId: app.matchIds[0] };
}
