import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Control characters, line and paragraph separators, and unpaired surrogates.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}]+/gu;
const EMOJI_PATTERN =
  /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|[0-9#*]\uFE0F?\u20E3)/u;

/** Replaces each run of line breaks and control characters with a space, then trims. */
export function normalizeName(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

/** Returns the length of the normalized name in graphemes. */
export function getNameLength(text: string): number {
  return countGraphemes(normalizeName(text));
}

export function getGraphemes(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(name);
  return firstGrapheme.toUpperCase();
}

export function isSingleEmoji(text: string): boolean {
  return countGraphemes(text) === 1 && EMOJI_PATTERN.test(text);
}

/** Appends " copy", shortening name so that the result has at most maxLength graphemes. */
export function getCopyName(name: string, maxLength: number): string {
  const suffix = ' copy';
  const keptGraphemes = getGraphemes(name).slice(0, maxLength - suffix.length);
  return keptGraphemes.join('').trimEnd() + suffix;
}
