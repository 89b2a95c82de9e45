const PREVIEW_LENGTH = 240;
const BULLET_SEPARATOR = '\n• ';

export interface SummarySection {
  /** Null for free text, such as typed notes. */
  heading: string | null;
  lines: string[];
}

/** A suggested summary has blocks of a heading and its bullets, separated by blank lines. */
export function parseSummary(summary: string): SummarySection[] {
  return summary
    .trim()
    .split(/\n{2,}/)
    .map(block => {
      const [heading = '', ...bullets] = block.split(BULLET_SEPARATOR);
      const hasHeading = bullets.length > 0 && !/^•|\n/.test(heading);
      return hasHeading ? { heading, lines: bullets } : { heading: null, lines: [block] };
    });
}

/** The start of `summary` on one line: `Goals: Lose weight · Next steps: Walk daily`. */
export function getSummaryPreview(summary: string): string {
  return parseSummary(summary.slice(0, PREVIEW_LENGTH))
    .map(({ heading, lines }) => (heading ? `${heading}: ` : '') + lines.join(' '))
    .join(' · ')
    .replaceAll('. · ', ' · ')
    .replace(/\s+/g, ' ');
}
