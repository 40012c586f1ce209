import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../models/language';

const WATCH_DIRECTORY = path.join(__dirname, '../../targets/watch');

type Catalog = Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;

const readWatchFile = (fileName: string) =>
  readFileSync(path.join(WATCH_DIRECTORY, fileName), 'utf8');
const readCatalog = (name: string): Catalog =>
  JSON.parse(readWatchFile(`${name}.xcstrings`)).strings;

test('the string catalog holds exactly the keys that the watch app uses', () => {
  const swiftFileNames = readdirSync(WATCH_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.swift'),
  );
  const usedKeys = swiftFileNames.flatMap((name) =>
    [...readWatchFile(name).matchAll(/\.text\("(\w+)"/g)].map(([, key]) => key),
  );

  expect(new Set(Object.keys(readCatalog('Localizable')))).toEqual(new Set(usedKeys));
});

test.each(['Localizable', 'InfoPlist'])(
  '%s has every string in every language, with the same placeholders',
  (name) => {
    for (const [key, { localizations }] of Object.entries(readCatalog(name))) {
      const placeholderCounts = LANGUAGES.map(
        (language) => localizations[language]?.stringUnit.value.split('%@').length,
      );

      expect({ key, placeholderCounts }).toEqual({
        key,
        placeholderCounts: LANGUAGES.map(() => placeholderCounts[0]),
      });
    }
  },
);

test('the health usage descriptions of Info.plist are the catalog’s English ones', () => {
  for (const { localizations } of Object.values(readCatalog('InfoPlist'))) {
    expect(readWatchFile('Info.plist')).toContain(
      `<string>${localizations.en.stringUnit.value}</string>`,
    );
  }
});
