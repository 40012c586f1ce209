import { fireEvent, screen } from '@testing-library/react-native';
import * as formatters from '../../../app/hooks/common/useFormatters';
import { createTestServices, openAsGuest, pressButton, renderApp } from '../../support/renderApp';
import { scoreTo, startGuestMatch } from '../scoring/matchActions';

afterEach(() => jest.restoreAllMocks());

test('tells a new guest that there are no matches yet', async () => {
  await openAsGuest();

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test("opens in the device's language", async () => {
  renderApp(createTestServices({ languageTags: ['sv-SE', 'de-DE'] }));

  expect(await screen.findByText('Deutsch')).toBeOnTheScreen();
});

test('keeps the score through a restart after a rendering error', async () => {
  await startGuestMatch();
  scoreTo(10, 8);
  const pauseButton = screen.getByRole('button', { name: 'Pause' });
  jest.spyOn(console, 'error').mockImplementation();
  const failingHook = jest.spyOn(formatters, 'useFormatters').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  fireEvent.press(pauseButton);
  await screen.findByText('Something went wrong');
  failingHook.mockRestore();

  await pressButton('Restart');

  expect(await screen.findByLabelText('Home 10–8 Away')).toBeOnTheScreen();
});
