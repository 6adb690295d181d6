const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Excludes the kana voicing marks, which distinguish words.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
};
const LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/**
 * Folds letter case, accents and character width, so that 'München' equals
 * 'munchen'. Han characters, kana voicing and Hangul syllables stay intact.
 */
export function normalizeSearchText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(LETTER_PATTERN, letter => BASE_LETTERS[letter]);
}
