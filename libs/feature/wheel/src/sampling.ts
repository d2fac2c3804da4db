import type { RandomSource } from '@fivebar/shared-services';

const UINT32_VALUE_COUNT = 2 ** 32;

type Uint32Source = Pick<RandomSource, 'getRandomUint32'>;

/**
 * Returns a uniform integer in [0, count). Values at or above the largest multiple of count are
 * drawn again, because their remainders would favor the lowest indexes.
 */
export function drawRandomIndex(source: Uint32Source, count: number): number {
  const rejectionThreshold = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % count);
  let value = source.getRandomUint32();
  while (value >= rejectionThreshold) value = source.getRandomUint32();
  return value % count;
}

/** Returns a uniform number in [0, 1). */
export function drawRandomFraction(source: Uint32Source): number {
  return source.getRandomUint32() / UINT32_VALUE_COUNT;
}
