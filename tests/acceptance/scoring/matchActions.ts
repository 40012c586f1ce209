import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import type { MatchFormat, Team } from '../../../models/scoring';
import { createSetWinners, type SetPoints } from '../../../models/scoring/testing';
import { openAsGuest, pressButton } from '../../support/renderApp';

/** The names that the teams get when none is typed. */
const TEAM_NAMES = { A: 'Home', B: 'Away' };

interface MatchOptions {
  format?: MatchFormat;
  lineups?: Partial<Record<Team, number[]>>;
}

/** Starts a match from Home. Team A serves first. */
export async function startMatch({ format = 'bo3', lineups }: MatchOptions = {}): Promise<void> {
  await pressButton('New match');
  if (format === 'bo5') await pressButton('Best of 5', 'radio');
  if (lineups) {
    await pressButton(/^Line-ups/);
    await enterLineups(lineups);
  }
  await pressButton('Start match');
  await screen.findAllByLabelText(/^Point for/);
}

export async function startGuestMatch(options?: MatchOptions) {
  const app = await openAsGuest();
  await startMatch(options);
  return app;
}

export async function enterLineups(lineups: Partial<Record<Team, number[]>>): Promise<void> {
  for (const [team, playerNumbers] of Object.entries(lineups)) {
    await userEvent.press(
      within(await screen.findByLabelText('Team')).getByRole('radio', { name: TEAM_NAMES[team] }),
    );
    playerNumbers.forEach((playerNumber, index) => {
      fireEvent.changeText(
        screen.getByLabelText(`${TEAM_NAMES[team]}, position ${index + 1}`),
        String(playerNumber),
      );
    });
  }
}

export function getPanel(team: Team) {
  return screen.getByLabelText(new RegExp(`^Point for ${TEAM_NAMES[team]}`));
}

/** Taps the panels for `winners`, such as `'AAB'`, within one set. */
export function scoreRallies(winners: string): void {
  const panels = { A: getPanel('A'), B: getPanel('B') };
  for (const winner of winners) fireEvent.press(panels[winner]);
}

export function scoreTo(...points: SetPoints): void {
  scoreRallies(createSetWinners(points));
}

/** Presses a control of the set break until it responds, since it ignores taps at first. */
export async function pressInBreak(
  name: string | RegExp,
  role: string,
  assertResult: () => void,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await waitFor(() => {
    fireEvent.press(control);
    assertResult();
  });
}

async function enterToss(team: Team): Promise<void> {
  const name = TEAM_NAMES[team];
  await pressInBreak(name, 'radio', () =>
    expect(screen.getByRole('radio', { name })).toBeChecked(),
  );
}

/** Plays each of `sets` to its end and starts the next one. Team A wins a toss. */
export async function playSets(...sets: SetPoints[]): Promise<void> {
  for (const points of sets) {
    scoreTo(...points);
    if (screen.queryByText(/^Toss for set/)) await enterToss('A');
    await pressButton(/^Start set/);
  }
}

/** Returns the digits on the panels of team A and team B. */
export function getScore(): string {
  return (['A', 'B'] as const)
    .map((team) => within(getPanel(team)).getByText(/^\d+$/).props.children)
    .join('–');
}

export function getLeftTeamName(): string {
  const [leftPanel] = screen.getAllByLabelText(/^Point for/);
  return within(leftPanel).getByText(/^(Home|Away)$/).props.children;
}

export async function chooseMenuItem(name: string | RegExp): Promise<void> {
  await pressButton('More options');
  await pressButton(name);
}

/** Stops `Date.now` until the test ends, and returns a function that moves it forward. */
export function freezeClock(): (durationMs: number) => void {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  return (durationMs) => {
    now += durationMs;
  };
}

/** Lets the promises that a tap started settle, such as the write to memory storage. */
export async function flushPromises(): Promise<void> {
  await act(async () => undefined);
}
