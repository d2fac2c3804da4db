import { clock } from './clock';

test('getTimeMs returns the system time in milliseconds', () => {
  jest.setSystemTime(1_800_000_000_000);

  expect(clock.getTimeMs()).toBe(1_800_000_000_000);
});
