import { settle } from '../../testing/settle';
import { createOverdueList } from './createOverdueList';
import { Overdue } from './Overdue';

test('a plain failure leaves nothing in doubt', () => {
  const list = createOverdueList();
  expect(list.note(new Error('failed'), ['key'])).toBe(false);
  expect(list.isEmpty()).toBe(true);
});

test.each(['resolve', 'reject'])(
  'targets are in doubt until a call’s late %s, and once more',
  async (ending) => {
    const onLateAnswer = jest.fn();
    const list = createOverdueList(onLateAnswer);
    let end;
    const answer = new Promise(
      (resolve, reject) => (end = { resolve, reject }),
    );
    expect(list.note(new Overdue(answer), ['key'])).toBe(true);
    expect([list.takeTargets(), list.isEmpty()]).toEqual([['key'], false]);
    end[ending]();
    await settle();
    expect(onLateAnswer).toHaveBeenCalledTimes(1);
    expect([list.takeTargets(), list.isEmpty()]).toEqual([['key'], true]);
  },
);
