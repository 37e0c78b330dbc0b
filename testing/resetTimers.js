const TEST_START_TIME = new Date('2027-04-16T09:00:00Z');

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(TEST_START_TIME);
});
