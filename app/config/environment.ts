import { z } from 'zod';

const requiredSchema = z.string().trim().min(1);
const optionalSchema = z
  .string()
  .trim()
  .optional()
  .transform((value) => value || null);
const httpsUrlSchema = z.url({ protocol: /^https$/ });
const optionalUrlSchema = optionalSchema.pipe(httpsUrlSchema.nullable());

const variablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSchema,
  EXPO_PUBLIC_LINK_ORIGIN: httpsUrlSchema.transform((url) => url.replace(/\/$/, '')),
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredSchema,
  EXPO_PUBLIC_MAPBOX_TOKEN: optionalSchema,
  EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: optionalSchema,
  EXPO_PUBLIC_FACEBOOK_APP_ID: optionalSchema,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: optionalUrlSchema,
  EXPO_PUBLIC_TERMS_URL: optionalUrlSchema,
  EXPO_PUBLIC_SUPPORT_URL: optionalUrlSchema,
});

type EnvironmentVariables = Record<keyof z.input<typeof variablesSchema>, string | undefined>;

export interface Environment {
  firebase: { apiKey: string; projectId: string; appId: string };
  linkOrigin: string;
  googleWebClientId: string;
  mapboxToken: string | null;
  googleMapsApiKey: string | null;
  facebookAppId: string | null;
  privacyPolicyUrl: string | null;
  termsUrl: string | null;
  supportUrl: string | null;
}

/** Validates the app's settings, and throws an error that names every missing or invalid one. */
export function parseEnvironment(variables: EnvironmentVariables): Environment {
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) {
    const names = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Missing or invalid environment variables: ${names}. See .env.example.`);
  }
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    linkOrigin: data.EXPO_PUBLIC_LINK_ORIGIN,
    googleWebClientId: data.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    mapboxToken: data.EXPO_PUBLIC_MAPBOX_TOKEN,
    googleMapsApiKey: data.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
    facebookAppId: data.EXPO_PUBLIC_FACEBOOK_APP_ID,
    privacyPolicyUrl: data.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    termsUrl: data.EXPO_PUBLIC_TERMS_URL,
    supportUrl: data.EXPO_PUBLIC_SUPPORT_URL,
  };
}

export function readEnvironment(): Environment {
  // Expo inlines a variable only where it is read by its full name.
  return parseEnvironment({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
    EXPO_PUBLIC_FACEBOOK_APP_ID: process.env.EXPO_PUBLIC_FACEBOOK_APP_ID,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
  });
}
