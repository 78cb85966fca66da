import { createMemoryStorage } from '../../testing/memoryStorage';
import { newestCopy } from './copies';
import released from './samples/format-1-copies.json';
import { createStore } from './store';

const expectNewestCopy = async (storage) => {
  const { contacts, events, settings } = await createStore(storage).load();
  const { formatVersion, ...stored } = JSON.parse(released['copy.2.settings']);
  expect(contacts.map(({ name }) => name)).toEqual([
    '🔧 O’Dell',
    'Inés',
    'Kit',
    'Noor',
  ]);
  expect({ contacts, events, settings }).toMatchObject({
    contacts: JSON.parse(released['copy.2.contacts']),
    events: JSON.parse(released['copy.2.events']),
    settings: stored,
  });
};

const launch = async (storage) => {
  const store = createStore(storage);
  await store.save(await store.load());
};

test('what version 1.1.0 confirmed only in a copy opens whole', async () => {
  const storage = createMemoryStorage({
    ...released,
    'damaged.contacts.old': 'deleted since',
  });
  await expectNewestCopy(storage);
  await launch(storage);
  await expectNewestCopy(storage);
  expect([...storage.values.keys()].sort()).toEqual([
    'contacts',
    'damaged.events.Qp9',
    'events',
    'labels',
    'settings',
  ]);
});

test.each(['setMany', 'removeMany'])(
  'and still does if %s fails',
  async (name) => {
    const storage = createMemoryStorage(released);
    jest.spyOn(storage, name).mockRejectedValueOnce(new Error('failed'));
    await Promise.allSettled([launch(storage)]);
    await expectNewestCopy(storage);
    await launch(storage);
    expect([...storage.values.keys()].join()).not.toContain('copy');
  },
);

test.each([
  [
    { 'copy.10.settings': 'new', 'copy.9.settings': 'old' },
    { settings: 'new' },
  ],
  [{ 'copy.2.settings': '[]', 'copy.1.settings': 'old' }, { settings: 'old' }],
  [{ 'copy.1.contacts': 'alone', settings: 'plain' }, undefined],
])('the newest live copy in %j is %j', (stored, copy) =>
  expect(newestCopy(stored)).toEqual(copy),
);
