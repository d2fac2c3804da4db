import type { Logger } from '@fivebar/shared-services';

export const logger: Logger = {
  logError(message, error) {
    console.error(message, error);
  },
};
