import { getCityName } from './timeZoneNames';

test.each([
  ['America/Sao_Paulo', 'en', 'São Paulo'],
  ['Europe/Lisbon', 'en', 'Lisbon'],
  ['Europe/Lisbon', 'pt-BR', 'Lisboa'],
  ['America/Argentina/Buenos_Aires', 'pt-BR', 'Buenos Aires'],
] as const)('%s in %s is %s', (timeZone, language, expected) => {
  expect(getCityName(timeZone, language)).toBe(expected);
});
