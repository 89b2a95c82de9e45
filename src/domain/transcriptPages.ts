/** A text input slows down with its length, so a transcript is edited one page at a time. */
import { normalizeText } from '../helpers/text';

export const MAXIMUM_PAGE_LENGTH = 1500;
const EXCERPT_CONTEXT_LENGTH = 40;
/** In order of preference. Unpunctuated transcripts have only the last. */
const SEPARATORS = ['\n', '. ', ' '];

function findPageLength(text: string): number {
  const candidate = text.slice(0, MAXIMUM_PAGE_LENGTH);
  for (const separator of SEPARATORS) {
    const index = candidate.lastIndexOf(separator);
    if (index >= MAXIMUM_PAGE_LENGTH / 2) {
      return index + separator.length;
    }
  }
  const endsInsideSurrogatePair = /[\ud800-\udbff]$/.test(candidate);
  return candidate.length - (endsInsideSurrogatePair ? 1 : 0);
}

/** At least one page. Joining the pages with an empty separator gives `transcript`. */
export function splitTranscript(transcript: string): string[] {
  const pages: string[] = [];
  let remainder = transcript;
  while (remainder.length > MAXIMUM_PAGE_LENGTH) {
    const pageLength = findPageLength(remainder);
    pages.push(remainder.slice(0, pageLength));
    remainder = remainder.slice(pageLength);
  }
  return [...pages, remainder];
}

/** Restores the trailing separator of an edited page, so that words of two pages never merge. */
export function joinTranscript(pages: readonly string[], originalPages: readonly string[]): string {
  return pages
    .map((page, index) => {
      const separator = originalPages[index]?.match(/\s$/)?.[0] ?? '';
      return /\S$/.test(page) ? page + separator : page;
    })
    .join('');
}

export interface TranscriptMatch {
  pageIndex: number;
  before: string;
  match: string;
  after: string;
}

/** Starts at a word boundary. */
function getContextBefore(text: string, index: number): string {
  const start = Math.max(index - EXCERPT_CONTEXT_LENGTH, 0);
  const context = text.slice(start, index);
  return start > 0 ? context.replace(/^\S* /, '') : context;
}

/** Ends at a word boundary. */
function getContextAfter(text: string, index: number): string {
  const end = index + EXCERPT_CONTEXT_LENGTH;
  const context = text.slice(index, end);
  return end < text.length ? context.replace(/ \S*$/, '') : context;
}

/** The first occurrence of `query` on each page, ignoring case and accents. */
export function searchTranscript(pages: readonly string[], query: string): TranscriptMatch[] {
  const normalizedQuery = normalizeText(query.trim());
  if (normalizedQuery === '') {
    return [];
  }
  return pages.flatMap((page, pageIndex) => {
    // In NFC an accented letter is one code unit, so indexes into the normalized text apply.
    const text = page.normalize('NFC').replace(/\s+/g, ' ');
    const start = normalizeText(text).indexOf(normalizedQuery);
    if (start < 0) {
      return [];
    }
    const end = start + normalizedQuery.length;
    return {
      pageIndex,
      before: getContextBefore(text, start),
      match: text.slice(start, end),
      after: getContextAfter(text, end),
    };
  });
}
