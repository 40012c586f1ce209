import { LANGUAGES } from '../../models/language';
import { createI18n, RESOURCES } from '.';

function flattenTexts(node, prefix = '') {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    flattenTexts(child, prefix ? `${prefix}.${key}` : key),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenTexts(RESOURCES[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
}

describe.each(LANGUAGES)('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('has no empty text', () => {
    expect(flattenTexts(RESOURCES[language]).filter(([, text]) => !text.trim())).toEqual([]);
  });
});

test('defines each error reason in one namespace', () => {
  const reasons = Object.values(RESOURCES.en).flatMap((namespace) =>
    Object.keys(namespace.errors ?? {}),
  );

  expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});

test('inserts markup characters in a value unchanged', () => {
  const text = createI18n('en').t('time.minutes', { minutes: '<A & B>' });

  expect(text).toBe('<A & B> min');
});
