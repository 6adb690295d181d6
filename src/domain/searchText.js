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

// The range holds the unfinished Hangul syllable that a keyboard is composing.
const IGNORED_CHARACTER_PATTERN = /[.'`‘’ʻʼ·・\u1100-\u11ff]/g;
const SEPARATOR_PATTERN = /[\s,/_()&|–-]+/g;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_CODE_OFFSET = 0x60;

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

/**
 * Normalizes a place name or zone id further than `normalizeSearchText`:
 * punctuation is removed, and hiragana becomes katakana, so that a query matches
 * before the keyboard has converted it. The search index stores these terms, so
 * a change here requires regenerating it.
 */
export function buildSearchTerm(text) {
  return normalizeSearchText(text)
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(HIRAGANA_PATTERN, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_CODE_OFFSET),
    )
    .trim();
}
