import type { ExportFile } from '../../app/services/account/fileExporter';
import { version } from '../../package.json';
import { createFakePlatformSignIn } from './fakePlatformSignIn';

/** Keeps the files that a phone would have handed to its share sheet. */
function createFakeFileExporter() {
  const files: ExportFile[] = [];
  return {
    files,
    shareFile: async (file: ExportFile) => void files.push(file),
    deleteFiles: () => void files.splice(0),
  };
}

export function createAccountStandIns() {
  return {
    platformSignIn: createFakePlatformSignIn(),
    fileExporter: createFakeFileExporter(),
    appVersion: version,
  };
}
