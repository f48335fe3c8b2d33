import { FULL_WIDTH_PATTERN } from '../../formatting/text';
import { memoizeByValue } from '../../utilities/memoize';
import { FONT_SIZE } from './metrics';

/** Japanese has no spaces. A line can break beside any full-width character, except as these say. */
const NO_BREAK_BEFORE_PATTERN = /[!%),./:;?\]…’”\u00a0、。々〉》」』】〕〜・！％），．：；？］]/;
const NO_BREAK_AFTER_PATTERN = /[([‘“\u00a0〈《「『【〔（［]/;

/** In em, at or slightly above the widths of Helvetica, Arial and Roboto. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[\u0300-\u036f]|\u200d|\ufe0f/u, 0],
  [/[ \u00a0!'(),./:;Ifijlt·’]/, 0.3],
  [/[r-]/, 0.38],
  [FULL_WIDTH_PATTERN, 1.02],
  [/[%@MWmw—…¼-¾ÆæŒœ]/, 0.95],
  [/[&\p{Lu}]/u, 0.75],
  [/[ -ſ–−€]/, 0.58],
  [/[ƀ-\u08ff]/, 0.68],
  [/[\u0900-\uffff]/u, 1.05],
];
const EMOJI_WIDTH = 1.35;

const getCharacterMetrics = memoizeByValue((character: string) => ({
  width: CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH,
  isFullWidth: FULL_WIDTH_PATTERN.test(character),
  canStartLine: !NO_BREAK_BEFORE_PATTERN.test(character),
  canEndLine: !NO_BREAK_AFTER_PATTERN.test(character),
}));

/** Estimates the offset at which each line of `text` starts when it wraps at `width` pixels. */
function listLineOffsets(text: string, width: number, fontSize: number): number[] {
  const maxWidth = width / fontSize;
  const lineOffsets = [0];
  let [offset, lineWidth, wordOffset, wordWidth] = [0, 0, 0, 0];
  let previous = getCharacterMetrics(' ');
  for (const character of text) {
    const metrics = getCharacterMetrics(character);
    const { width: characterWidth, isFullWidth, canStartLine } = metrics;
    if ((isFullWidth || previous.isFullWidth) && canStartLine && previous.canEndLine) {
      [wordOffset, wordWidth] = [offset, 0];
    }
    previous = metrics;
    const isWordEnd = character === ' ' || character === '\n';
    if (!isWordEnd && lineWidth > 0 && lineWidth + characterWidth > maxWidth) {
      // A word that fills the line is broken; any other moves to the next line.
      if (wordOffset === lineOffsets.at(-1)) [wordOffset, wordWidth] = [offset, 0];
      lineOffsets.push(wordOffset);
      lineWidth = wordWidth;
    }
    offset += character.length;
    lineWidth += characterWidth;
    wordWidth += characterWidth;
    if (isWordEnd) [wordOffset, wordWidth] = [offset, 0];
    if (character === '\n') {
      lineOffsets.push(offset);
      lineWidth = 0;
    }
  }
  return lineOffsets;
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

export function countLines(text: string, width: number, fontSize = FONT_SIZE): number {
  return listLineOffsets(text, width, fontSize).length;
}

/** Splits `text` after `lineCount` lines. The two parts concatenate to `text`. */
export function splitText(text: string, width: number, lineCount: number): [string, string] {
  const offset = listLineOffsets(text, width, FONT_SIZE)[lineCount] ?? text.length;
  return [text.slice(0, offset), text.slice(offset)];
}
