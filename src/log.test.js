import { logError, logFailure } from './log';

test.each([
  [logError, 'error'],
  [logFailure, 'warn'],
])(
  'a log entry says what and where, and holds no number (%#)',
  (log, level) => {
    const spy = jest.spyOn(console, level).mockImplementation(() => {});
    log(new Error('Could not open tel:+12025550143'));
    log('plain text');
    const [[first], [second]] = spy.mock.calls;
    spy.mockRestore();
    expect(first).toMatch(/Could not open tel:\+…\n.*log\.test\.js/);
    expect(first).not.toContain('555');
    expect(second).toMatch(/: plain text$/);
  },
);
