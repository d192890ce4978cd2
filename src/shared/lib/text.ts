export const countCodePoints = (text: string): number => Array.from(text).length;

// SQLite cuts text at a NUL and cannot store half a surrogate pair.
const UNSTORABLE = /[\0-\x08\v\f\x0e-\x1f\x7f\p{Cs}]/gu;
const ONLY_INVISIBLE = /^[\s\u200b-\u200f\u2060]*$/;

export function tidyText(text: string): string {
  const tidy = text.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n').trim();
  return ONLY_INVISIBLE.test(tidy) ? '' : tidy;
}

export const tidyLine = (text: string): string => tidyText(text).replace(/[\n\t]+/g, ' ');

/** Equal for names that differ only in case, spacing or Unicode form. SQLite folds ASCII only. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

// Letters and marks that Unicode does not decompose, but that people search for in plain form.
const PLAIN_FORMS: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without case or accents, for search. The result is stored: a change needs a migration. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/\p{Mn}/gu, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);

export const searchWords = (query: string): string[] => [
  ...new Set(foldForSearch(tidyText(query)).split(/\s+/).filter(Boolean)),
];

export function matchesSearch(text: string, query: string): boolean {
  const folded = foldForSearch(text);
  return searchWords(query).every((word) => folded.includes(word));
}
