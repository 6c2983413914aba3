const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
const UNDECOMPOSABLE_LETTERS = /[ßøłđæœı]/g;
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** Joins a number to its unit with a no-break space, so that a line never ends between them. */
export const appendUnit = (value: string | number, unit: string): string =>
  `${value}\u00a0${unit}`;

/** Lower case without accents or apostrophes, so that "obrien" finds "Ó’Brien". */
export const normalizeSearchText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(UNDECOMPOSABLE_LETTERS, letter => BASE_LETTERS[letter] ?? letter);
