import { readdirSync, readFileSync } from 'node:fs';
import { en } from '../../../app/locales/en';
import { REFUSAL_REASONS } from '../../../models/matches';

const SOURCE_DIRECTORY = 'functions/src';

/** The values of each `reason` argument that is not a string literal, by its source text. */
const COMPUTED_REASONS = {
  '`sign-in-code-${outcome}`': ['sign-in-code-wrong', 'sign-in-code-expired'],
  'problem.reason': ['sheet-set-invalid', 'sheet-set-surplus', 'sheet-incomplete'],
  // Only a background upload gets free-limit, and the match's banner words it as `refused.<reason>`.
  'error.reason': REFUSAL_REASONS.filter((reason) => reason !== 'free-limit'),
};

/** Returns the reasons of all `createRequestError` calls. An unlisted expression is returned as written. */
function listThrownReasons(): string[] {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8'))
    .join('\n');
  const calls = source.matchAll(/(?<!function )createRequestError\([^,]+,\s*([^,]+),/g);
  const reasons = [...calls].flatMap(
    ([, argument]) => COMPUTED_REASONS[argument] ?? argument.replaceAll("'", ''),
  );
  return [...new Set(reasons)];
}

const translatedReasons = Object.values(en).flatMap((namespace) =>
  Object.keys(namespace.errors ?? {}),
);

test.each(listThrownReasons())('errors.%s has a text in exactly one namespace', (reason) => {
  expect(translatedReasons.filter((candidate) => candidate === reason)).toHaveLength(1);
});

test.each(REFUSAL_REASONS)('an upload refused with %s has a banner text', (reason) => {
  expect(en.matches.refused).toHaveProperty([reason]);
});
