import { logger } from './logger';

test('logError writes the message and the error to the console', () => {
  const writeError = jest
    .spyOn(console, 'error')
    .mockImplementationOnce(() => {});
  const error = new Error('disk is full');

  logger.logError('Score write failed', error);

  expect(writeError).toHaveBeenCalledWith('Score write failed', error);
});
