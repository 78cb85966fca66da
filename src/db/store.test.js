import fc from 'fast-check';
import { contactRecord, eventRecords } from '../../testing/records';
import { LABELS } from '../config/labels';
import { createMemoryStorage } from '../../testing/memoryStorage';
import { emptyData } from './format';
import { describeEvent } from '../rules/wording';
import unevenParts from './samples/format-1-uneven.json';
import firstRelease from './samples/format-1.json';
import { createStore } from './store';

const contacts = [contactRecord('Mira'), contactRecord('Host')];

const storageWith = async (data) => {
  const storage = createMemoryStorage();
  const store = createStore(storage);
  await store.save({ ...(await store.load()), ...data });
  return storage;
};

/** Loads and saves, as a launch does. */
const reopen = async (storage) => {
  const store = createStore(storage);
  const data = await store.load();
  await store.save(data);
  return data;
};

const keys = (storage) => [...storage.values.keys()].sort();
const sideTexts = (storage) =>
  keys(storage)
    .filter((key) => key.startsWith('damaged.'))
    .map((key) => storage.values.get(key));

test('a first launch writes the four keys, with labels and a version', async () => {
  const storage = await storageWith({});
  expect(keys(storage)).toEqual(['contacts', 'events', 'labels', 'settings']);
  expect(JSON.parse(storage.values.get('labels'))).toEqual(LABELS);
  expect(JSON.parse(storage.values.get('settings')).formatVersion).toBe(1);
});

// The samples were written with lower limits, so that their parts are small.
test.each([
  ['1.0.0', firstRelease],
  ['1.2.0', unevenParts],
])(
  'what version %s wrote opens whole, launch after launch',
  async (_, released) => {
    const listOf = (key) =>
      Object.keys(released)
        .filter((each) => each.startsWith(key))
        .sort()
        .map((each) => JSON.parse(released[each]))
        .filter(Array.isArray)
        .flat();
    const { formatVersion, ...settings } = JSON.parse(released.settings);
    const storage = createMemoryStorage(released);
    for (const data of [await reopen(storage), await reopen(storage)]) {
      // A field that was added since takes its default.
      expect(data).toMatchObject({
        contacts: listOf('contacts'),
        events: listOf('events'),
        settings,
        labels: listOf('labels'),
      });
      expect(data.contacts).toHaveLength(3);
    }
    expect(sideTexts(storage)).toEqual([]);
  },
);

test('a timer that version 1.2.0 shortened still reads so', async () => {
  const { events } = await reopen(createMemoryStorage(unevenParts));
  expect(events.map(describeEvent)).toContain('Shortened to 1 week');
});

test('a newer format is refused', async () => {
  const storage = createMemoryStorage({
    settings: '{"formatVersion":2}',
    contacts: '{"new":1}',
  });
  await expect(reopen(storage)).rejects.toMatchObject({
    reason: 'newer-format',
  });
  expect(keys(storage)).toEqual(['contacts', 'settings']);
});

describe.each([
  ['contacts', '[{"id":"a","na'],
  ['contacts', '{"id":"a"}'],
  ['contacts', ''],
  ['events', 'null'],
  ['settings', '{"remindersEn'],
  ['settings', '[]'],
  ['settings', '{"premiumActive":"yes"}'],
  ['labels', '[{"id":"dat'],
])('%s holding %j', (key, text) => {
  test('is set aside, and costs no other key', async () => {
    const storage = await storageWith({ contacts });
    storage.values.set(key, text);
    await reopen(storage);
    const empty = emptyData();
    expect(await reopen(storage)).toEqual({
      ...empty,
      contacts: key === 'contacts' ? [] : contacts,
      settings: { ...empty.settings, unseenDamage: true },
    });
    expect(sideTexts(storage)).toEqual([text]);
    expect(keys(storage).join()).toContain(`damaged.${key}.`);
  });

  test('is still set aside if the first write fails', async () => {
    const storage = createMemoryStorage({ [key]: text });
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('full'));
    const store = createStore(storage);
    const data = await store.load();
    await expect(store.save(data)).rejects.toThrow('full');
    await store.save(data);
    expect(sideTexts(storage)).toEqual([text]);
  });
});

test('a second damage does not replace the first, and clear removes both', async () => {
  const storage = createMemoryStorage({ contacts: 'first' });
  await reopen(storage);
  storage.values.set('contacts', 'second');
  await reopen(storage);
  expect(sideTexts(storage).sort()).toEqual(['first', 'second']);
  const store = createStore(storage);
  await store.load();
  await store.clear(emptyData());
  expect(keys(storage)).toEqual([]);
});

test('bad records do not cost the good ones, and are mended if they can be', async () => {
  const bad = [
    null,
    7,
    { ...contacts[0], expiresAt: 'soon' },
    { ...contacts[1], callCount: -1 },
  ];
  const storage = await storageWith({ contacts: [contacts[0], ...bad] });
  expect((await reopen(storage)).contacts).toEqual(contacts);
  expect(sideTexts(storage)).toEqual([JSON.stringify(bad)]);
});

test('an absent field takes its default, and is no damage', async () => {
  const { callCount, savedToPhone, timerChoice, ...rest } = contacts[0];
  const storage = createMemoryStorage({
    contacts: JSON.stringify([rest]),
    settings: '{"lastTimerChoice":"1w"}',
  });
  const data = await reopen(storage);
  expect(data.contacts).toEqual([{ ...contacts[0], timerChoice: '1d' }]);
  expect(data.settings).toEqual({
    remindersEnabled: true,
    lastTimerChoice: '1w',
    premiumActive: false,
    premiumCheckedAt: null,
  });
  expect(JSON.parse(storage.values.get('contacts'))).toEqual(data.contacts);
});

test.each([
  ['contacts', { name: '' }, undefined],
  ['contacts', { phone: 5550100 }, undefined],
  ['contacts', { status: 'deleted' }, undefined],
  ['contacts', { createdAt: 2027 }, undefined],
  ['contacts', { labelId: 'work' }, { labelId: null }],
  ['contacts', { archivedAt: 'never' }, { archivedAt: null }],
  ['contacts', { savedToPhone: 1 }, { savedToPhone: false }],
  ['contacts', { deviceContactId: 7 }, { deviceContactId: null }],
  ['contacts', { messageCount: 1.5 }, { messageCount: 0 }],
  ['contacts', { reminderNotificationId: 7 }, { reminderNotificationId: null }],
  ['contacts', { expiryNotificationId: 7 }, { expiryNotificationId: null }],
  ['events', { type: 'toString' }, undefined],
  ['events', { contactId: null }, undefined],
  ['events', { at: '' }, undefined],
  ['events', { detail: 7 }, { detail: null }],
])('in %s, %j becomes %j', async (key, wrong, mended) => {
  const [good] = key === 'events' ? eventRecords(1, 'id-Mira') : contacts;
  const text = JSON.stringify([{ ...good, ...wrong }]);
  const storage = createMemoryStorage({ [key]: text });
  const data = await reopen(storage);
  expect(data[key]).toEqual(mended ? [{ ...good, ...mended }] : []);
  expect(sideTexts(storage)).toEqual([text]);
});

test.each([
  [
    'a list in parts',
    () => storageWith({ events: eventRecords(20_000, 'id-Mira') }),
  ],
  ['a short list', () => storageWith({ contacts })],
])('opening %s writes nothing', async (_, make) => {
  const storage = await make();
  const calls = ['setMany', 'removeMany'].map((name) =>
    jest.spyOn(storage, name),
  );
  await reopen(storage);
  calls.forEach((call) => expect(call).not.toHaveBeenCalled());
});

test('a key that is not the Store’s is left alone', async () => {
  const foreign = {
    'old.contacts.1': '[1]',
    'events.1x': '',
    'a.copy.1.settings': 'x',
  };
  const storage = createMemoryStorage(foreign);
  expect(await reopen(storage)).toEqual(emptyData());
  expect(Object.fromEntries(storage.values)).toMatchObject(foreign);
});

test('a change to one record of several is stored', async () => {
  const storage = createMemoryStorage();
  const store = createStore(storage);
  const data = await store.load();
  const edited = [contacts[0], { ...contacts[1], name: 'Kit' }];
  await store.save({ ...data, contacts });
  await store.save({ ...data, contacts: edited });
  expect((await reopen(storage)).contacts).toEqual(edited);
});

test('changed labels are reseeded', async () => {
  const storage = createMemoryStorage({ labels: '[]' });
  await reopen(storage);
  expect(JSON.parse(storage.values.get('labels'))).toEqual(LABELS);
});

describe('a large list', () => {
  const events = eventRecords(20_000, 'id-Mira');

  test('of 100,000 events survives a restart', async () => {
    const many = eventRecords(100_000, 'id-Mira');
    const data = await reopen(await storageWith({ events: many }));
    expect(JSON.stringify(data.events) === JSON.stringify(many)).toBe(true);
    expect(data.settings.unseenDamage).toBeUndefined();
  });

  test('keeps its order, whatever order the keys come in', async () => {
    const { values } = await storageWith({ events });
    const shuffled = Object.fromEntries([...values].sort().reverse());
    const data = await reopen(createMemoryStorage(shuffled));
    expect(data.events.every(({ id }, at) => id === events[at].id)).toBe(true);
  });

  test.each([
    [1_000_000, '['],
    [1_000_001, '{'],
  ])('of %i bytes starts with %s', async (bytes, start) => {
    const sized = (detail) => [
      ...events.slice(0, 1500),
      { ...events[0], detail },
    ];
    const list = sized('x'.repeat(bytes - JSON.stringify(sized('')).length));
    const { values } = await storageWith({ events: list });
    expect(values.get('events')[0]).toBe(start);
  });

  test('that shrinks leaves no record behind, even if no key can be removed', async () => {
    const storage = await storageWith({ events });
    jest.spyOn(storage, 'removeMany').mockRejectedValueOnce(new Error('no'));
    const store = createStore(storage);
    await store.save({ ...(await store.load()), events: [] });
    expect(await reopen(storage)).toEqual(emptyData());
    expect(keys(storage)).toHaveLength(4);
  });

  test('is measured in bytes, not characters', async () => {
    const wide = Array(2300).fill(contactRecord('林'.repeat(60), { id: 'a' }));
    expect(JSON.stringify(wide).length).toBeLessThan(1e6);
    expect((await storageWith({ contacts: wide })).values.get('contacts')).toBe(
      '{"parts":3}',
    );
  });

  test.each([
    ['a missing part', (values) => values.delete('events.3'), 19_000],
    ['a missing last part', (values) => values.delete('events.19'), 19_000],
    ['a truncated part', (values) => values.set('events.3', '[{"id'), 19_000],
    ['a truncated count', (values) => values.set('events', '{"par'), 20_000],
    ['a missing count', (values) => values.delete('events'), 20_000],
    [
      'an empty list for a count',
      (values) => values.set('events', '[]'),
      20_000,
    ],
    [
      'a list for a count',
      (values) =>
        values.set(
          'events',
          JSON.stringify([7, events[0], { ...events[0], id: 'new' }]),
        ),
      20_001,
    ],
    [
      'a part under another number',
      (values) =>
        values.set('events.20', values.get('events.3')).delete('events.3'),
      20_000,
    ],
    [
      'a wrong field in a part',
      (values) =>
        values.set('events.3', values.get('events.3').replace('null', '7')),
      20_000,
    ],
  ])('with %s keeps the rest and says so', async (_, harm, left) => {
    const storage = await storageWith({ events });
    harm(storage.values);
    await reopen(storage);
    const data = await reopen(storage);
    expect([data.events.length, data.settings.unseenDamage]).toEqual([
      left,
      true,
    ]);
    expect(sideTexts(storage)).toHaveLength(1);
  });

  test('takes one write, of only the part that changed', async () => {
    const storage = await storageWith({ events: events.slice(0, -1) });
    const store = createStore(storage);
    const data = await store.load();
    const write = jest.spyOn(storage, 'setMany');
    await store.save({
      ...data,
      contacts,
      events: [...data.events, events.at(-1)],
    });
    expect(
      write.mock.calls.map(([entries]) => Object.keys(entries).sort()),
    ).toEqual([['contacts', 'events.19']]);
  });

  test.each([
    ['one record', (_, at) => at !== 1500, ['events.1']],
    [
      'records here and there',
      (_, at) => at % 9000 > 0,
      ['events.0', 'events.18', 'events.9'],
    ],
    ['its last part', (_, at) => at < 19_000, ['events', 'events.19']],
  ])('that loses %s rewrites no other part', async (_, stays, written) => {
    const storage = await storageWith({ events });
    const store = createStore(storage);
    const data = await store.load();
    const write = jest.spyOn(storage, 'setMany');
    const left = data.events.filter(stays);
    await store.save({ ...data, events: left });
    expect(Object.keys(write.mock.calls[0][0]).sort()).toEqual(written);
    const read = await reopen(storage);
    expect(JSON.stringify(read.events) === JSON.stringify(left)).toBe(true);
    expect(read.settings.unseenDamage).toBeUndefined();
  });

  test('starts a new part once the last is full, and rewrites only an edited one', async () => {
    const storage = await storageWith({ events });
    const store = createStore(storage);
    const data = await store.load();
    const write = jest.spyOn(storage, 'setMany');
    const edited = data.events.map((event, at) =>
      at === 2001 ? { ...event, detail: 'new' } : event,
    );
    await store.save({
      ...data,
      events: [...edited, { ...events[0], id: 'new' }],
    });
    expect(Object.keys(write.mock.calls[0][0]).sort()).toEqual([
      'events',
      'events.2',
      'events.20',
    ]);
  });

  test('reads back as last saved, however it grows, shrinks or fails', () => {
    const change = fc.record({
      from: fc.constantFrom(0, 1, 1000),
      to: fc.constantFrom(0, 3000, 9500, 10_000, 12_000),
      fault: fc.constantFrom('none', 'none', 'setMany', 'removeMany', 'reply'),
    });
    return fc.assert(
      fc.asyncProperty(
        fc.array(change, { minLength: 4, maxLength: 6 }),
        async (changes) => {
          const disk = createMemoryStorage();
          const storage = { ...disk };
          const store = createStore(storage);
          const data = await store.load();
          const fail = () => Promise.reject(new Error('failed'));
          for (const { from, to, fault } of changes) {
            Object.assign(storage, disk, { [fault]: fail });
            if (fault === 'reply')
              storage.setMany = (entries) => disk.setMany(entries).then(fail);
            const next = events.slice(from, to);
            const saved = await store.save({ ...data, events: next }).then(
              () => true,
              () => false,
            );
            // With nothing to write, it works whatever the fault.
            expect(saved || fault === 'setMany' || fault === 'reply').toBe(
              true,
            );
            if (!saved) continue;
            const read = await createStore(disk).load();
            expect(
              JSON.stringify(read) ===
                JSON.stringify({ ...data, events: next }),
            ).toBe(true);
            if (fault === 'none' && next.length < 5000)
              expect(keys(disk)).toHaveLength(4);
          }
        },
      ),
      { numRuns: 25 },
    );
  });
});
