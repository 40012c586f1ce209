import fc from 'fast-check';
import { buildAppSchemeLink, buildLink, parseLink, type AppLink } from './links';

const ORIGIN = 'https://links.example';
const INVITE: AppLink = { kind: 'matchInvite', token: '0a1b2c' };
const LINKS: AppLink[] = [
  INVITE,
  { kind: 'leagueInvite', code: 'ABCD2345' },
  { kind: 'emailSignIn', email: 'captain+club@example.com', code: '012345' },
  { kind: 'openMatch', matchId: '3f2b-44aa' },
];

test.each(LINKS)('parses the web form of a $kind link', (link) => {
  expect(parseLink(ORIGIN, buildLink(ORIGIN, link))).toEqual(link);
});

test.each(LINKS)('parses the app scheme form of a $kind link', (link) => {
  expect(parseLink(ORIGIN, buildAppSchemeLink(link))).toEqual(link);
});

test.each([
  ['surrounding spaces', '  https://links.example/join/0a1b2c\n'],
  ['a chat message', 'Follow A – B live on Rallyline:\nhttps://links.example/join/0a1b2c see you'],
  ['closing punctuation', '(https://links.example/join/0a1b2c).'],
  ['a capitalized origin', 'Https://Links.Example/join/0a1b2c'],
  ['a trailing slash', 'https://links.example/join/0a1b2c/'],
  ['tracking parameters', 'https://links.example/join/0a1b2c?fbclid=x#top'],
  ['an earlier foreign link', 'https://club.example/news https://links.example/join/0a1b2c'],
])('finds an invite with %s', (_, text) => {
  expect(parseLink(ORIGIN, text)).toEqual(INVITE);
});

test.each([
  '',
  'WIFI:S:Hall;;',
  'https://other.example/join/0a1b2c',
  'https://links.example.other.example/join/0a1b2c',
  'https://links.example@other.example/join/0a1b2c',
  'http://links.example/join/0a1b2c',
  'https://links.example/join/',
  'https://links.example/join/a/b',
  'https://links.example/join/%2E%2E',
  'https://links.example/unknown/0a1b2c',
  'https://links.example/sign-in/012345',
  'rallyline://expo-development-client/?url=x',
])('returns null for %p', (text) => {
  expect(parseLink(ORIGIN, text)).toBeNull();
});

test('preserves every e-mail address', () => {
  const property = fc.property(fc.emailAddress(), (email) => {
    const link: AppLink = { kind: 'emailSignIn', email, code: '123456' };
    expect(parseLink(ORIGIN, buildLink(ORIGIN, link))).toEqual(link);
  });

  fc.assert(property, { seed: 1 });
});

test('does not throw on a malformed path', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (suffix) => {
    expect(() => parseLink(ORIGIN, `${ORIGIN}/sign-in/1?email=%${suffix}`)).not.toThrow();
  });

  fc.assert(property, { seed: 1 });
});
