const SYMBOL_NAMES: Record<string, string> = {
  ζζ: 'zz',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  ε: 'epsilon',
  ζ: 'zeta',
  η: 'eta',
  θ: 'theta',
  ι: 'iota',
  κ: 'kappa',
  λ: 'lambda',
  μ: 'mu',
  ν: 'nu',
  ξ: 'xi',
  ο: 'omicron',
  π: 'pi',
  ρ: 'rho',
  σ: 'sigma',
  ς: 'sigma',
  τ: 'tau',
  υ: 'upsilon',
  φ: 'phi',
  χ: 'chi',
  ψ: 'psi',
  ω: 'omega',
  '∀': 'turn a',
};
const SYMBOLS = new RegExp(Object.keys(SYMBOL_NAMES).join('|'), 'g');
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const APOSTROPHES = /['‘’ʼ`´]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;
const WORDS = /\d+|\p{L}+/gu;
const LATIN_WORDS = /[a-z]+/g;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

function splitWords(text: string): string[] {
  const foldedText = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SYMBOLS, symbol => ` ${SYMBOL_NAMES[symbol]} `)
    .replace(HIRAGANA, convertToKatakana)
    .replace(LATIN_WORDS, ' $& ');
  return foldedText.match(WORDS) ?? [];
}

function parseRomanNumeral(word: string): number | null {
  const index = ROMAN_NUMERALS.indexOf(word);
  return index < 0 ? null : index + 1;
}

/** Returns the form of a name that a search matcher takes. Compute it once for each name. */
export function normalizeSearchText(text: string): string {
  const words = splitWords(text);
  const numeralValues = words.flatMap(word => parseRomanNumeral(word) ?? []);
  return [...words, ...numeralValues].join(' ');
}

/** Matches `word` inside a word, across adjacent words (`782` in `78 2`), or as a number. */
function createWordPattern(word: string): RegExp {
  const alternatives = [word, `(?:^| )${[...word].join(' ?')}`];
  const numeralValue = parseRomanNumeral(word);
  if (numeralValue !== null) alternatives.push(`\\b${numeralValue}\\b`);
  return new RegExp(alternatives.join('|'));
}

/**
 * Returns a predicate over results of `normalizeSearchText`, true when every word of `query` occurs
 * in any order. A query without words matches everything.
 */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const patterns = splitWords(query).map(createWordPattern);
  return normalizedText => patterns.every(pattern => pattern.test(normalizedText));
}
