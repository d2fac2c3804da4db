// Every test starts at 21:42 on Sunday 10 January 2027, and time passes only in advanceTime.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 21, 42) });
});
