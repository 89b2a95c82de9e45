/** Lower case without accents, for search and sorting. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(/[\s,.;:()/-]+/)
    .filter(Boolean);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function compareText(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

interface Named {
  name: string;
}

const normalizedNames = new WeakMap<Named, string>();

function getNormalizedName(item: Named): string {
  let name = normalizedNames.get(item);
  if (name === undefined) {
    name = normalizeText(item.name);
    normalizedNames.set(item, name);
  }
  return name;
}

export function sortByName<T extends Named>(items: readonly T[]): T[] {
  return [...items].sort((left, right) =>
    compareText(getNormalizedName(left), getNormalizedName(right)),
  );
}

/** Keeps the items whose name contains every word of `query`, ignoring case, accents and order. */
export function filterByName<T extends Named>(items: readonly T[], query: string): readonly T[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => words.every(word => getNormalizedName(item).includes(word)));
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Joins the non-empty parts of a caption: `34 years · Lose weight`. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
