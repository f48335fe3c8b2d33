import { memoizeByValue } from '../../utilities/memoize';
import { FONT_SIZE } from './metrics';

/** In em, at or slightly above the widths of Helvetica, Arial and Roboto. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[\u0300-\u036f]|\u200d|\ufe0f/u, 0],
  [/[ \u00a0!'(),./:;Ifijlt·’]/, 0.3],
  [/[r-]/, 0.38],
  [/[%@MWmw—…]/, 0.95],
  [/[&A-ZÀ-ÞΑ-ΩА-Я]/, 0.75],
  [/[ -ſ–−€]/, 0.58],
  [/[ƀ-\u08ff]/, 0.68],
  [/[\u0900-\uffff]/u, 1.05],
];
const EMOJI_WIDTH = 1.35;

const getCharacterWidth = memoizeByValue(
  (character: string) =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH,
);

/** Estimates the offset at which each line of `text` starts when it wraps at `width` pixels. */
function listLineOffsets(text: string, width: number, fontSize: number): number[] {
  const maxWidth = width / fontSize;
  const lineOffsets = [0];
  let [offset, lineWidth, wordOffset, wordWidth] = [0, 0, 0, 0];
  for (const character of text) {
    const characterWidth = getCharacterWidth(character);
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

export function countLines(text: string, width: number, fontSize = FONT_SIZE): number {
  return listLineOffsets(text, width, fontSize).length;
}

/** Splits `text` after `lineCount` lines. The two parts concatenate to `text`. */
export function splitText(text: string, width: number, lineCount: number): [string, string] {
  const offset = listLineOffsets(text, width, FONT_SIZE)[lineCount] ?? text.length;
  return [text.slice(0, offset), text.slice(offset)];
}
