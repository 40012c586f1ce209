import licences from '../../app/screens/account/licences.json';
import { dependencies } from '../../package.json';

test('the generated licence list names every dependency of the app', () => {
  expect(licences.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
