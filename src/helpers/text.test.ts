import { filterByName, getInitials, sortByName } from './text';

const items = ['Feijão preto', 'Ângela Sá', 'Bruno'].map(name => ({ name }));

test.each([
  ['feijao', 'Feijão preto'],
  ['angela', 'Ângela Sá'],
  ['  SA  angela', 'Ângela Sá'],
])('searching %j finds %s', (query, name) => {
  expect(filterByName(items, query)).toEqual([{ name }]);
});

test('an accented name sorts with its base letter', () => {
  expect(sortByName(items)[0]).toEqual({ name: 'Ângela Sá' });
});

test.each([
  ['ana de souza ribeiro', 'AR'],
  ['Ângela', 'Â'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
