// Writes the licence of each of the app's dependencies for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../package.json';

const OUTPUT_PATH = 'app/screens/account/licences.json';
const manifestSchema = z.object({ license: z.string() });

function readLicence(name: string) {
  const directory = path.join('node_modules', name);
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  return {
    name,
    licence: manifestSchema.parse(JSON.parse(readText('package.json'))).license,
    // Hard line breaks inside a paragraph would wrap badly on a phone.
    text: fileNames
      .map(readText)
      .join('\n\n')
      .replace(/\r/g, '')
      .replace(/(\S) *\n *(?=\S)/g, '$1 ')
      .trim(),
  };
}

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.keys(dependencies).map(readLicence), null, 2)}\n`,
);
