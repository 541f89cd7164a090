// Turns folded text into one token a character for FTS5's `ascii` tokenizer, so that a phrase
// query finds any substring, in any script.
import { isSyllable, keystrokes } from './hangul';
import type { Term, Unit } from './query';

const [A, Z] = [97, 122];
const SYLLABLE = 'k';
const LETTER = 'e';
const SPACE = 's';
/** Keys are spelled in ASCII, which makes the tokens of a Korean text less than half as long. */
const KEYS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎㅏㅐㅑㅒㅓㅔㅕㅖㅗㅛㅜㅠㅡㅣ';
const spellKeys = (keys: string) =>
  SYLLABLE + keys.replace(/./g, (key) => KEYS.indexOf(key).toString(36));

const singles: (string | undefined)[] = Array.from({ length: 0x10000 });
/** A letter's token holds the next letter too: single letters are too common to search quickly. */
const pairs: (string | undefined)[] = Array.from({ length: 0x4000 });

function tokenOf(code: number): string {
  const character = String.fromCharCode(code);
  if (isSyllable(character)) return spellKeys(keystrokes(character));
  if (code >= A && code <= Z) return LETTER + character;
  // The tokenizer would drop spaces and punctuation, and half a surrogate pair is no UTF-8.
  if (character === ' ') return SPACE;
  const isUnfit = code < 0x80 || (code >= 0xd800 && code <= 0xdfff) || code > 0xfffc;
  return isUnfit && !/\d/.test(character) ? `x${code.toString(36)}` : character;
}

function tokensOf(text: string): string[] {
  // oxlint-disable-next-line unicorn/no-new-array -- sized at once, since this loop is indexing's hottest
  const tokens = new Array<string>(text.length);
  // From the end, each character's follower is already known.
  for (let at = text.length - 1, next = 0; at >= 0; at--) {
    const code = text.charCodeAt(at);
    tokens[at] =
      code >= A && code <= Z && next >= A && next <= Z
        ? (pairs[(code << 7) | next] ??= LETTER + String.fromCharCode(code, next))
        : (singles[code] ??= tokenOf(code));
    next = code;
  }
  return tokens;
}

export function tokenize(folded: string): string {
  return tokensOf(folded).join(' ');
}

/** With `initials`, an unfinished syllable stands for any with its initial: too many, but quick. */
export type Reading = 'exact' | 'unfinished' | 'initials';

/** An FTS5 query for pages that hold every term. Tokens have no quotes, so a term is never syntax. */
export function ftsQuery(terms: Term[], reading: Reading): string {
  const widen = (unit: Unit) =>
    typeof unit === 'string' || reading !== 'initials' ? unit : { keys: unit.keys[0]! };
  // Each form is a pass over the index, so those that another covers are left out.
  function formsOf({ exact, unfinished }: Term): Unit[][] {
    if (reading === 'exact' || unfinished.length === 0) return [exact];
    const forms = reading === 'initials' ? unfinished.slice(0, 1) : unfinished;
    return /[ㄱ-ㅎ]/.test(exact.join('')) ? [exact, ...forms] : forms;
  }
  return terms
    .map(
      (term) =>
        `(${formsOf(term)
          .map((units) => phrase(units.map(widen)))
          .join(' OR ')})`,
    )
    .join(' AND ');
}

function phrase(units: Unit[]): string {
  const text = units.map((unit) => (typeof unit === 'string' ? unit : ' ')).join('');
  const parts = tokensOf(text).map((token, at) => {
    const unit = units[at]!;
    return typeof unit === 'string' ? `"${token}"` : `"${spellKeys(unit.keys)}"*`;
  });
  // What follows a last letter is unknown: the token before it already has it, or it is a prefix.
  if (/[a-z]{2}$/.test(text)) parts.pop();
  else if (/[a-z]$/.test(text)) parts.push(`${parts.pop()}*`);
  return parts.join(' + ');
}
