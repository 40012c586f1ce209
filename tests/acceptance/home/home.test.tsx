import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../support/renderApp';

test('tells a new guest that there are no matches yet', async () => {
  renderApp();

  await pressButton('Score without an account');

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});
