import Constants from 'expo-constants';
import type { CoreServices } from '../core';
import { createPlatformSignIn } from './createPlatformSignIn';
import { fileExporter, type FileExporter } from './fileExporter';
import type { PlatformSignIn } from './platformSignIn';

export interface AccountServices {
  platformSignIn: PlatformSignIn;
  fileExporter: FileExporter;
  appVersion: string;
}

export function createAccountServices({ environment }: CoreServices): AccountServices {
  return {
    platformSignIn: createPlatformSignIn(environment),
    fileExporter,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
