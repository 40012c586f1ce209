import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestServices, pressButton, renderApp, restartApp } from '../../support/renderApp';
import { flushPromises, scoreRallies, startGuestMatch } from './matchActions';

test('quick taps speak only the latest score', async () => {
  const { services } = await startGuestMatch();

  scoreRallies('AAA');
  await flushPromises();

  expect(services.speech.utterances).toEqual([{ text: '3 to 0.', languageTag: 'en' }]);
});

test('with the voice off, the score goes to screen readers only', async () => {
  const { services } = await startGuestMatch();

  await pressButton('Voice', 'switch');
  scoreRallies('A');
  await flushPromises();

  expect(services.speech.utterances).toEqual([]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 to 0.');
});

test('the voice stays off after a restart', async () => {
  const app = await startGuestMatch();
  await pressButton('Voice', 'switch');

  restartApp(app);
  await pressButton('Resume');

  expect(await screen.findByRole('switch', { name: 'Voice' })).not.toBeChecked();
});

test('speaks the language of the app', async () => {
  const { services } = renderApp(createTestServices({ languageTags: ['de-DE'] }));
  await pressButton(/ohne Konto/i);
  await pressButton('Neues Spiel');
  await pressButton('Spiel starten');

  await pressButton(/^Punkt für Gast/);

  expect(services.speech.utterances).toEqual([
    { text: '1 zu 0! Aufschlag Gast.', languageTag: 'de' },
  ]);
});
