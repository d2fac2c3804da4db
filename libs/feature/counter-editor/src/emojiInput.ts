import {
  acceptValue,
  getGraphemes,
  isSingleEmoji,
  refuseValue,
  type Validation,
} from '@fivebar/shared-domain';

/**
 * Returns the emoji that results from editing the field's text from currentEmoji to text.
 * An inserted emoji replaces currentEmoji on either side of the cursor; empty text clears it.
 */
export function validateEmojiInput(
  text: string,
  currentEmoji: string | null,
): Validation<string | null> {
  const graphemes = getGraphemes(text.trim());
  if (!graphemes.every(isSingleEmoji)) {
    return refuseValue('Use an emoji here, not letters or numbers.');
  }
  const insertedEmoji = graphemes.filter((emoji) => emoji !== currentEmoji);
  return acceptValue(insertedEmoji.at(-1) ?? graphemes[0] ?? null);
}
