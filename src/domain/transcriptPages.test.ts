import fc from 'fast-check';
import {
  joinTranscript,
  MAXIMUM_PAGE_LENGTH,
  searchTranscript,
  splitTranscript,
} from './transcriptPages';

const transcripts = fc
  .array(fc.constantFrom('word', ' ', '. ', '\n', '🍎', 'x'.repeat(900)), { maxLength: 60 })
  .map(parts => parts.join(''));

test('splitting and joining gives the same transcript', () => {
  fc.assert(
    fc.property(transcripts, transcript => {
      const pages = splitTranscript(transcript);
      expect(joinTranscript(pages, pages)).toBe(transcript);
    }),
  );
});

test('no page exceeds the maximum length', () => {
  fc.assert(
    fc.property(transcripts, transcript =>
      splitTranscript(transcript).every(page => page.length <= MAXIMUM_PAGE_LENGTH),
    ),
  );
});

test('unpunctuated text is split between words', () => {
  expect(splitTranscript('breakfast '.repeat(200).slice(3))[1]).toMatch(/^breakfast /);
});

test('a surrogate pair is never split', () => {
  expect(splitTranscript(`x${'🍎'.repeat(1000)}`)[1]).toMatch(/^🍎/);
});

test('removing the trailing separator of a page does not merge two words', () => {
  expect(joinTranscript(['two', 'eggs'], ['three ', 'eggs'])).toBe('two eggs');
});

test('search ignores case and accents', () => {
  expect(searchTranscript(['arroz', 'como Feijão todo dia'], 'feijao')).toEqual([
    { pageIndex: 1, before: 'como ', match: 'Feijão', after: ' todo dia' },
  ]);
});

test('an excerpt holds only whole words', () => {
  const filler = 'breakfasts '.repeat(10);
  expect(searchTranscript([`${filler}eggs ${filler}`], 'eggs')).toMatchObject([
    {
      before: expect.stringMatching(/^(breakfasts )+$/),
      after: expect.stringMatching(/^( breakfasts)+$/),
    },
  ]);
});

test('a blank query matches nothing', () => {
  expect(searchTranscript(['two eggs'], ' ')).toEqual([]);
});
