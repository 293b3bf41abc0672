// The database stores folded names. A change here needs a migration that empties the city tables.

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ABBREVIATIONS = { st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' };
// A final "st" is left alone: it may be the start of "Stockholm".
const ABBREVIATED_WORDS = new RegExp(`(?<=^| )(${Object.keys(ABBREVIATIONS).join('|')})(?= )`, 'g');

/** Returns the search key of `name`: lower-case words with no accents or punctuation, one space apart. */
export function foldName(name) {
  return name
    .replace(/['`´‘’ʻʼʾʿ\p{Cf}]/gu, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/(?:[^\p{L}\p{M}\p{N}]|\p{Variation_Selector})+/gu, ' ')
    .trim()
    .replace(ABBREVIATED_WORDS, (word) => ABBREVIATIONS[word]);
}
