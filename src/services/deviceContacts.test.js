import { fakeNativeModule, onPlatform } from '../../testing/onPlatform';

const entry = { name: 'Mira Vale', phone: '5550100', note: 'label: Dating' };

const start = (os, answers) => {
  const native = fakeNativeModule(answers);
  return onPlatform(os, { Contacts: native, RCTContacts: native }, () => ({
    native,
    ...require('./deviceContacts').deviceContacts,
  }));
};

test.each([
  ['granted', 'granted', true],
  ['granted', 'denied', false],
  ['never_ask_again', 'granted', false],
])(
  'Android with read %s and write %s allows saving: %s',
  async (read, write, allowed) => {
    const { requestPermission } = start('android');
    jest
      .spyOn(require('react-native').PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async (wanted) =>
        Object.fromEntries(
          wanted.map((name) => [name, name.includes('READ') ? read : write]),
        ),
      );
    expect(await requestPermission()).toBe(allowed);
  },
);

test.each([
  ['authorized', true],
  ['limited', true],
  ['denied', false],
  ['undefined', false],
])('iOS with %s allows saving: %s', async (answer, allowed) => {
  const { requestPermission } = start('ios', {
    requestPermission: async () => answer,
    checkPermission: () => new Promise(() => {}),
  });
  expect(await requestPermission()).toBe(allowed);
});

test.each([
  ['android', entry.note],
  ['ios', undefined],
])('%s saves with the note %s', async (os, note) => {
  const { native, create } = start(os, {
    addContact: async () => ({ recordID: '7' }),
  });
  expect(await create(entry)).toBe('7');
  expect(native.addContact.mock.calls).toEqual([
    [
      {
        givenName: 'Mira Vale',
        phoneNumbers: [{ label: 'mobile', number: '5550100' }],
        note,
      },
    ],
  ]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('not saved'))],
  ['cannot be read back', async () => null],
])('a save that %s is a failure', (_, addContact) =>
  expect(start('android', { addContact }).create(entry)).rejects.toThrow(
    /not (saved|created)/,
  ),
);
