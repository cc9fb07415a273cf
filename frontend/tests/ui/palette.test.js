import { range, uniq } from 'es-toolkit';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { getPersonColor } from '../../src/utils/palette';

test('gives each person of the seed a different colour', () => {
  const people = Object.values(TEST_LOGINS);

  expect(uniq(people.map(getPersonColor))).toHaveLength(people.length);
});

test('gives no person the danger colour', () => {
  const colors = range(100).map((index) => getPersonColor({ name: `Person ${index}` }));

  expect(colors).not.toContain('danger');
});
