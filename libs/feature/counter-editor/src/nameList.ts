import {
  acceptValue,
  getGraphemes,
  getNextColor,
  isBlankName,
  MAX_COUNTER_NAME_LENGTH,
  normalizeName,
  refuseValue,
  validateCounterCount,
  validateName,
  type CounterDraft,
  type Validation,
} from '@fivebar/shared-domain';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const EXCERPT_LENGTH = 16;

export interface NameLine {
  name: string;
  /** 1-based, counting blank lines. */
  lineNumber: number;
}

/** Returns the normalized name on each line of text that is not blank. */
export function parseNameLines(text: string): NameLine[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line, index) => ({
      name: normalizeName(line),
      lineNumber: index + 1,
    }))
    .filter(({ name }) => !isBlankName(name));
}

/** Accepts all of lines or none, for a group that already has counterCount counters. */
export function validateNameLines(
  lines: readonly NameLine[],
  counterCount: number,
): Validation<string[]> {
  if (lines.length === 0) return refuseValue('Enter at least one name.');

  const capacity = validateCounterCount(counterCount + lines.length);
  if (!capacity.isValid) return capacity;

  for (const { name, lineNumber } of lines) {
    const { error } = validateName(name, MAX_COUNTER_NAME_LENGTH);
    if (error) {
      const excerpt = getGraphemes(name).slice(0, EXCERPT_LENGTH).join('');
      return refuseValue(
        `Line ${lineNumber}, “${excerpt}…”, is too long. ${error}`,
      );
    }
  }
  return acceptValue(lines.map(({ name }) => name));
}

/** Gives each name, in order, the next color of palette after usedColors. */
export function createDrafts(
  names: readonly string[],
  palette: readonly string[],
  usedColors: readonly string[],
): CounterDraft[] {
  const assignedColors = [...usedColors];
  return names.map((name) => {
    const colorHex = getNextColor(palette, assignedColors);
    assignedColors.push(colorHex);
    return { name, colorHex, emoji: null };
  });
}
