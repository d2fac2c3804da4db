// Hermes has no crypto global. This import defines crypto.getRandomValues, which uuid also calls.
import 'react-native-get-random-values';
import type { RandomSource } from '@fivebar/shared-services';
import { v4 as createUuidV4 } from 'uuid';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export const randomSource: RandomSource = {
  createUuid: () => createUuidV4(),

  getRandomUint32() {
    const bytes = crypto.getRandomValues(new Uint8Array(4));
    return new DataView(bytes.buffer).getUint32(0);
  },
};
