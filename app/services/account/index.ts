import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CoreServices } from '../core';
import { appleSignIn } from './appleSignIn';
import { fileExporter, type FileExporter } from './fileExporter';
import { createGoogleSignIn } from './googleSignIn';
import type { PlatformSignIn } from './platformSignIn';

export interface AccountServices {
  platformSignIn: PlatformSignIn;
  fileExporter: FileExporter;
  appVersion: string;
}

export function createAccountServices({ environment }: CoreServices): AccountServices {
  return {
    platformSignIn:
      Platform.OS === 'ios' ? appleSignIn : createGoogleSignIn(environment.googleWebClientId),
    fileExporter,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
