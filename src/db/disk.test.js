import fc from 'fast-check';
import { settle } from '../../testing/settle';
import { Overdue } from '../rules/Overdue';
import { createMemoryStorage } from '../services/standIns/storage';
import { createDisk } from './disk';
import { BLANK } from './format';

const version = fc.constantFrom('a', 'b');
const texts = fc.record(
  { settings: version, contacts: version, 'events.0': version },
  { requiredKeys: ['settings'], noNullPrototype: true },
);
const fate = fc.constantFrom(
  'works',
  'works',
  'fails',
  'replyLost',
  'overdue',
  'overdue',
);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ texts, setMany: fate, removeMany: fate }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ land: fc.nat(), answers: fc.boolean() }),
  },
  { weight: 1, arbitrary: fc.constant({ restart: true }) },
);

const play = async (steps) => {
  const memory = createMemoryStorage();
  let held = [];
  let current;
  const unreliable = (name) => async (given) => {
    const call = () => memory[name](given);
    if (current[name] === 'overdue') {
      throw new Overdue(new Promise((answer) => held.push({ call, answer })));
    }
    if (current[name] !== 'fails') await call();
    if (current[name] !== 'works') throw new Error('failed');
  };
  const open = async () => {
    const storage = {
      ...memory,
      setMany: unreliable('setMany'),
      removeMany: unreliable('removeMany'),
    };
    const disk = createDisk(storage, () => {});
    await disk.read();
    held = [];
    return disk;
  };
  let disk = await open();
  // What was last confirmed, and what has failed since.
  let allowed = [{}];

  for (current of steps) {
    if (current.restart) disk = await open();
    else if (current.texts) {
      allowed = await disk.write(current.texts).then(
        () => [current.texts],
        () => [...allowed, current.texts],
      );
    } else if (held.length > 0) {
      const [{ call, answer }] = held.splice(current.land % held.length, 1);
      await call();
      if (current.answers) answer();
      await settle();
    }
    const read = Object.entries(await createDisk(memory).read());
    expect(allowed).toContainEqual(
      Object.fromEntries(read.filter(([, text]) => text !== BLANK)),
    );
  }
};

test('a read finds what was confirmed, however writes fail or land late', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), play),
  ));

test('a key that is removed is not written again', async () => {
  const storage = createMemoryStorage({ old: 'text' });
  const disk = createDisk(storage);
  await disk.read();
  await disk.write({});
  const calls = ['setMany', 'removeMany'].map((name) =>
    jest.spyOn(storage, name),
  );
  await disk.write({});
  calls.forEach((call) => expect(call).not.toHaveBeenCalled());
  expect(storage.values.size).toBe(0);
});

test('the tenth copy is newer than the ninth', async () => {
  const values = { 'copy.10.settings': 'new', 'copy.9.settings': 'old' };
  expect(await createDisk(createMemoryStorage(values)).read()).toEqual({
    settings: 'new',
  });
});
