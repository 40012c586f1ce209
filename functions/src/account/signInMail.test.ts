import { LANGUAGES } from '../../../models/language';
import { createSignInMail } from './signInMail';

const INPUT = {
  email: 'a@example.com',
  code: '012345',
  link: 'https://rallyline.example/sign-in/012345',
};

test.each(LANGUAGES)('has the code and the link in both parts of the %s mail', (language) => {
  const { text, html } = createSignInMail({ ...INPUT, language });

  expect(text.split('\n\n')).toEqual(expect.arrayContaining([INPUT.code, INPUT.link]));
  expect(html).toContain(`>${INPUT.code}<`);
  expect(html).toContain(`href="${INPUT.link}"`);
});

test('has a different subject in each language', () => {
  const subjects = LANGUAGES.map((language) => createSignInMail({ ...INPUT, language }).subject);

  expect(new Set(subjects).size).toBe(LANGUAGES.length);
});

test('escapes the link in the HTML part', () => {
  const { html } = createSignInMail({
    ...INPUT,
    link: 'https://rallyline.example/"><b>',
    language: 'en',
  });

  expect(html).not.toContain('<b>');
});
