import { resolveServerUrl } from './serverUrl';

test.each([undefined, '', 'http://example.com'])('a release build refuses the address %j', url => {
  expect(() => resolveServerUrl(url, true)).toThrow('must start with https://');
});

test('a trailing slash is removed', () => {
  expect(resolveServerUrl('https://example.com/', true)).toBe('https://example.com');
});
