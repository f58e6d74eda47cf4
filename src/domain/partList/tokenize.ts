import { normalizeRunnerCode } from '@/domain/runnerCodes';

export interface Token {
  /** One of `A:`, `3`, `1-4`, `A-3`, `B17` or something unreadable, in upper case. */
  text: string;
  quantity: number;
  lineNumber: number;
}

const CIRCLED_NUMBER_BLOCKS = [
  { first: '⓪', last: '⓪', firstNumber: 0 },
  { first: '①', last: '⑳', firstNumber: 1 },
  { first: '㉑', last: '㉟', firstNumber: 21 },
  { first: '㊱', last: '㊿', firstNumber: 36 },
  { first: '❶', last: '❿', firstNumber: 1 },
  { first: '⓫', last: '⓴', firstNumber: 11 },
  { first: '➀', last: '➉', firstNumber: 1 },
  { first: '➊', last: '➓', firstNumber: 1 },
  { first: '⓵', last: '⓾', firstNumber: 1 },
];
const CIRCLED_NUMBERS = new RegExp(
  `[${CIRCLED_NUMBER_BLOCKS.map(({ first, last }) => `${first}-${last}`).join('')}]`,
  'g',
);

/** Applied in order to upper-case text in which a circled number is written `#17`. */
const REWRITES: [RegExp, string][] = [
  [/^[-•*] |\bRUNNER\b|\.$/g, ''], // List bullets, the word before a code, a final full stop.
  [/ ?[-ー] ?/g, '-'],
  [/ ?[~〜] ?/g, '~'],
  [/(\d) ?\(?[×✕*] ?(\d+)\)?/g, '$1×$2 '],
  [/(\d) ?\(?X ?(\d+)(?![-#:\d])\)?/g, '$1×$2 '], // 14 x2, but not the label X2-1.
  [/(#\d+)[-~]#/g, '$1~'], // ①-④
  [/\b([A-Z]\d?) #/g, '$1:'], // B1 ⑰
  [/([A-Z\d])-?#/g, '$1:'], // B1⑰
  [/#/g, ''],
  [/\b([A-Z]\d?)-(\d+)[-~]\1-(\d+)/g, '$1-$2~$3'], // A-1~A-4
  [/ ?:/g, ': '],
];
const SEPARATORS = /[ ,;、・]+/;
const MULTIPLIED_TOKEN = /^(.+)×(\d+)$/;

/** Must precede NFKC, which would turn `B1⑰` into `B117`. */
function markCircledNumber(character: string): string {
  const block = CIRCLED_NUMBER_BLOCKS.find(
    ({ first, last }) => character >= first && character <= last,
  );
  if (!block) return character;
  return `#${block.firstNumber + character.charCodeAt(0) - block.first.charCodeAt(0)} `;
}

export function tokenize(line: string, lineNumber: number): Token[] {
  let text = normalizeRunnerCode(line.replace(CIRCLED_NUMBERS, markCircledNumber));
  for (const [pattern, replacement] of REWRITES) text = text.replace(pattern, replacement);
  return text
    .split(SEPARATORS)
    .filter(Boolean)
    .map(word => {
      const [, label = word, quantity = '1'] = MULTIPLIED_TOKEN.exec(word) ?? [];
      return { text: label, quantity: Number(quantity), lineNumber };
    });
}
