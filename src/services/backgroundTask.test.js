import { fakeNativeModule, onPlatform } from '../../testing/onPlatform';
import { settle } from '../../testing/settle';

const start = (task, answers) => {
  const native = fakeNativeModule(answers);
  return onPlatform('android', { RNBackgroundFetch: native }, () => {
    const { AppRegistry, DeviceEventEmitter } = require('react-native');
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    require('./backgroundTask').runPeriodically(task);
    return {
      native,
      headless: register.mock.calls[0][1](),
      emit: (event) => DeviceEventEmitter.emit('fetch', event),
    };
  });
};

test('it is set to outlive the app and a reboot', () =>
  expect(start(jest.fn()).native.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    }),
  ));

test.each(['emit', 'headless'])(
  '%s finishes after the task, or on a timeout',
  async (way) => {
    let endTask;
    const task = jest.fn(() => new Promise((resolve) => (endTask = resolve)));
    const run = start(task);
    run[way]({ taskId: 'slow' });
    run[way]({ taskId: 'late', timeout: true });
    expect(run.native.finish.mock.calls).toEqual([['late']]);
    endTask();
    await settle();
    expect(run.native.finish.mock.calls).toEqual([['late'], ['slow']]);
    expect(task).toHaveBeenCalledTimes(1);
  },
);

test('a failed task still finishes, also with background refresh off', async () => {
  const fail = () => Promise.reject(new Error('failed'));
  const { native, headless } = start(fail, { configure: fail });
  await expect(headless({ taskId: 'a' })).rejects.toThrow('failed');
  expect(native.finish).toHaveBeenCalledWith('a');
});
