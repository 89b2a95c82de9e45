import { matchesName } from './typedConfirmation';

test.each(['Ângela D’Ávila', "angela d'avila", '  ÂNGELA   D’ÁVILA '])(
  'accepts "%s"',
  typedName => {
    expect(matchesName(typedName, 'Ângela D’Ávila')).toBe(true);
  },
);

test.each(['', 'Ângela', 'D’Ávila Ângela', 'Ângela D’Ávila Jr'])('refuses "%s"', typedName => {
  expect(matchesName(typedName, 'Ângela D’Ávila')).toBe(false);
});
