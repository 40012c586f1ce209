import { readFileSync } from 'node:fs';
import { declaredParams } from 'firebase-functions/params';
import { dependencies } from '../package.json';
import './productionDependencies';

// functions/ has no lockfile, so only exact versions make the deployed packages the tested ones.
test.each(Object.entries(dependencies))('deploys the installed version of %s', (name, version) => {
  const installed: unknown = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));

  expect(installed).toMatchObject({ version });
});

test('lists every parameter and secret in functions/.env.example', () => {
  const example = readFileSync('functions/.env.example', 'utf8');
  const listedNames = [...example.matchAll(/^#? *([A-Z][A-Z0-9_]+)(?:=| {2})/gm)].map(
    (match) => match[1],
  );

  expect(listedNames.sort()).toEqual(declaredParams.map(({ name }) => name).sort());
});
