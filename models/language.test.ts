import { selectLanguage } from './language';

test.each([
  [['de-AT'], 'de'],
  [['sv-SE', 'tr-TR', 'en-US'], 'tr'],
  [['ja-JP'], 'en'],
])('selects for the device languages %j the language %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
