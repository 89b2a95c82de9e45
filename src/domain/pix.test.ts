import fc from 'fast-check';
import { calculateChecksum, createPixCode, normalizePixKey } from './pix';

const RANDOM_KEY = '123e4567-e12b-12d1-a456-426655440000';
const CHARGE = { key: RANDOM_KEY, name: 'Fulano de Tal', city: 'BRASILIA' };

/** Splits a BR Code by its byte lengths, as a bank's app does. */
function decodeFields(code: string | null): Record<string, string> {
  const bytes = Buffer.from(code ?? '');
  const fields: Record<string, string> = {};
  for (let offset = 0; offset < bytes.length;) {
    const end = offset + 4 + Number(bytes.toString('utf8', offset + 2, offset + 4));
    fields[bytes.toString('utf8', offset, offset + 2)] = bytes.toString('utf8', offset + 4, end);
    offset = end;
  }
  return fields;
}

describe('normalizePixKey', () => {
  test.each([
    ['529.982.247-25', '52998224725'],
    ['52998224725', '52998224725'],
    ['11.222.333/0001-81', '11222333000181'],
    ['12.abc.345/01de-35', '12ABC34501DE35'],
    ['(11) 90000-0001', '+5511900000001'],
    ['+55 11 90000-0001', '+5511900000001'],
    ['11900000001', '+5511900000001'],
    ['(52) 99822-4725', '+5552998224725'],
    [' Marina@Example.com ', 'marina@example.com'],
    [RANDOM_KEY.toUpperCase(), RANDOM_KEY],
    [RANDOM_KEY.replace(/-/g, ''), RANDOM_KEY],
  ])('reads %s as %s', (text, expected) => {
    expect(normalizePixKey(text)).toBe(expected);
    expect(normalizePixKey(expected)).toBe(expected);
  });

  test.each([
    '',
    'marina',
    'marina@example',
    '529.982.247-26',
    '111.111.111-11',
    '11.222.333/0001-80',
    '90000-0001',
    `${'a'.repeat(70)}@example.com`,
  ])('refuses "%s"', text => {
    expect(normalizePixKey(text)).toBeNull();
  });
});

describe('createPixCode', () => {
  test("matches the central bank's example", () => {
    expect(createPixCode(CHARGE)).toBe(
      `00020126580014br.gov.bcb.pix0136${RANDOM_KEY}5204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D`,
    );
  });

  test('writes the amount with two decimals', () => {
    expect(decodeFields(createPixCode({ ...CHARGE, amount: 1200.5 }))['54']).toBe('1200.50');
  });

  test('removes accents and truncates a long name and city', () => {
    const name = 'Maria Ângela de Albuquerque Cavalcanti';
    const fields = decodeFields(createPixCode({ ...CHARGE, name, city: 'São José dos Campos' }));
    expect(fields).toMatchObject({ 59: 'Maria Angela de Albuquerq', 60: 'Sao Jose dos Ca' });
  });

  test('any name gives consistent field lengths and checksum', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), suffix => {
        const code = createPixCode({ ...CHARGE, name: `A${suffix}` }) ?? '';
        expect(decodeFields(code)['63']).toBe(calculateChecksum(code.slice(0, -4)));
      }),
      { seed: 1 },
    );
  });

  test.each([{ key: '' }, { city: ' ' }])('gives no code with %j', overrides => {
    expect(createPixCode({ ...CHARGE, ...overrides })).toBeNull();
  });
});
