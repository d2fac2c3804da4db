import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

// Unseeded sources differ, so that a relaunch on the same database repeats no UUID.
let nextDefaultSeed = 0;

/** Creates a deterministic RandomSource: equal seeds give equal sequences. */
export function createFakeRandomSource(
  seed: number | string = `default-${nextDefaultSeed++}`,
) {
  let blockIndex = 0;
  const queuedValues: number[] = [];
  const getNextBlock = () =>
    createHash('sha256').update(`${seed}:${blockIndex++}`).digest();

  return {
    /** Values pushed here are returned by getRandomUint32 first. */
    queuedValues,
    createUuid: () => v4({ random: getNextBlock() }),
    getRandomUint32: () =>
      queuedValues.shift() ?? getNextBlock().readUInt32BE(),
  };
}
