import { z } from 'zod';

export interface ApiConfig {
  /** The origin and any base path, without a trailing slash. */
  url: string;
  hostname: string;
  /** Base64 SHA-256 hashes of the accepted public keys. Empty only in a debug build. */
  publicKeyPins: string[];
}

export interface GoogleConfig {
  clientId: string;
  redirectScheme: string;
}

export interface BuildConfig {
  /** Null in a build without a server, which works offline. */
  api: ApiConfig | null;
  google: GoogleConfig | null;
  isAppleSignInEnabled: boolean;
}

interface BuildTarget {
  platform: string;
  isRelease: boolean;
}

const API_URL_PATTERN = /^https?:\/\/([a-z0-9.-]+)(:\d+)?(\/[\w./-]*)?$/;
const PIN_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

/** A missing variable equals an empty one. */
const variableSchema = z.string().trim().default('');

const environmentSchema = z.object({
  API_URL: variableSchema.refine(
    url => url === '' || API_URL_PATTERN.test(url),
    'must be a lower-case http or https URL without credentials or a query',
  ),
  API_PUBLIC_KEY_PINS: variableSchema
    .transform(text => [...new Set(text.split(/[\s,]+/).filter(Boolean))])
    .pipe(z.array(z.string().regex(PIN_PATTERN, 'must be a base64 SHA-256 hash'))),
  GOOGLE_CLIENT_ID_IOS: variableSchema,
  GOOGLE_CLIENT_ID_ANDROID: variableSchema,
  GOOGLE_REDIRECT_SCHEME: variableSchema,
  APPLE_SIGN_IN: variableSchema.pipe(z.enum(['', 'true', 'false'])),
});

function readApiConfig(url: string, publicKeyPins: string[], isRelease: boolean): ApiConfig | null {
  const hostname = API_URL_PATTERN.exec(url)?.[1];
  if (hostname === undefined) {
    return null;
  }
  if (isRelease && !url.startsWith('https://')) {
    throw new Error(`API_URL must use https in a release build, received ${url}`);
  }
  if (publicKeyPins.length < 2 && (isRelease || publicKeyPins.length > 0)) {
    throw new Error(
      `API_PUBLIC_KEY_PINS needs a current and a backup pin, received ${publicKeyPins.length}`,
    );
  }
  return { url: url.replace(/\/+$/, ''), hostname, publicKeyPins };
}

function readGoogleConfig(clientId: string, redirectScheme: string): GoogleConfig | null {
  if (clientId === '') {
    return null;
  }
  if (redirectScheme === '') {
    throw new Error('GOOGLE_REDIRECT_SCHEME is required when a Google client id is set');
  }
  return { clientId, redirectScheme };
}

/** Validates the variables of `.env`. Throws an error that names the invalid variable. */
export function parseBuildConfig(environment: unknown, target: BuildTarget): BuildConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid .env:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  const isIos = target.platform === 'ios';
  return {
    api: readApiConfig(variables.API_URL, variables.API_PUBLIC_KEY_PINS, target.isRelease),
    google: readGoogleConfig(
      isIos ? variables.GOOGLE_CLIENT_ID_IOS : variables.GOOGLE_CLIENT_ID_ANDROID,
      variables.GOOGLE_REDIRECT_SCHEME,
    ),
    isAppleSignInEnabled: isIos && variables.APPLE_SIGN_IN === 'true',
  };
}
