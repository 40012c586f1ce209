export const APP_SCHEME = 'rallyline';

export type AppLink =
  | { kind: 'matchInvite'; token: string }
  | { kind: 'leagueInvite'; code: string }
  | { kind: 'emailSignIn'; email: string; code: string }
  | { kind: 'openMatch'; matchId: string };

/** The first path segment of each kind of link. */
export const LINK_SEGMENTS = {
  matchInvite: 'join',
  leagueInvite: 'league',
  emailSignIn: 'sign-in',
  openMatch: 'match',
} as const satisfies Record<AppLink['kind'], string>;

const APP_SCHEME_PREFIX = `${APP_SCHEME}://`;
const LINK_PATH_PATTERN = /^([a-z-]+)(?:\/([\w-]{1,128}))?\/?(?:\?([^#]*))?(?:#.*)?$/;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?)\]>"'’”»]+$/;

function getOriginPrefix(origin: string): string {
  return origin.endsWith('/') ? origin : `${origin}/`;
}

function buildLinkPath(link: AppLink): string {
  const segment = LINK_SEGMENTS[link.kind];
  switch (link.kind) {
    case 'matchInvite':
      return `${segment}/${link.token}`;
    case 'leagueInvite':
      return `${segment}/${link.code}`;
    case 'emailSignIn':
      return `${segment}/${link.code}?${new URLSearchParams({ email: link.email })}`;
    case 'openMatch':
      return `${segment}/${link.matchId}`;
  }
}

/** Returns the `rallyline://` form of `link`, which opens the installed app directly. */
export function buildAppSchemeLink(link: AppLink): string {
  return APP_SCHEME_PREFIX + buildLinkPath(link);
}

/** Returns the web form of `link` under `origin`, which chat and mail apps make tappable. */
export function buildLink(origin: string, link: AppLink): string {
  return getOriginPrefix(origin) + buildLinkPath(link);
}

/** Parses the part of a link that follows its origin and slash, such as `join/abc`. */
export function parseLinkPath(path: string): AppLink | null {
  const [, segment, value, query] = LINK_PATH_PATTERN.exec(path) ?? [];
  if (!value) return null;
  switch (segment) {
    case LINK_SEGMENTS.matchInvite:
      return { kind: 'matchInvite', token: value };
    case LINK_SEGMENTS.leagueInvite:
      return { kind: 'leagueInvite', code: value };
    case LINK_SEGMENTS.emailSignIn: {
      const email = new URLSearchParams(query).get('email');
      return email ? { kind: 'emailSignIn', email, code: value } : null;
    }
    case LINK_SEGMENTS.openMatch:
      return { kind: 'openMatch', matchId: value };
    default:
      return null;
  }
}

function parseUrl(origin: string, url: string): AppLink | null {
  const prefix = [getOriginPrefix(origin), APP_SCHEME_PREFIX].find((candidate) =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  return prefix ? parseLinkPath(url.slice(prefix.length)) : null;
}

/**
 * Returns the first link in `text` that is under `origin` or the app scheme, or null.
 * `text` may be a whole pasted chat message.
 */
export function parseLink(origin: string, text: string): AppLink | null {
  const urls = text.match(/[a-z]{4,9}:\/\/\S+/gi) ?? [];
  const links = urls.map((url) => parseUrl(origin, url.replace(TRAILING_PUNCTUATION_PATTERN, '')));
  return links.find((link) => link !== null) ?? null;
}
