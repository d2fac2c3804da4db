import { v4 } from 'uuid';

// The Park–Miller generator. state × MULTIPLIER stays within the safe integers.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const UUID_BYTE_COUNT = 16;

/** Creates a deterministic generator for sample data. seed is an integer. */
export function createSeededRandom(seed: number) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  /** min and max are inclusive. */
  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('Cannot pick: items.length=0');
    return item;
  }

  function createUuid(): string {
    const getByte = () => getInteger(0, 255);
    return v4({
      random: Uint8Array.from({ length: UUID_BYTE_COUNT }, getByte),
    });
  }

  return { getInteger, pickItem, createUuid };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
