// The module of react-native-contacts as patched (ContactsManagerImpl.java,
// RCTContacts.mm), and React Native's PermissionsAndroid.
const NEEDED = ['READ_CONTACTS', 'WRITE_CONTACTS'].map(
  (name) => `android.permission.${name}`,
);

export const createAddressBook = ({ isAndroid }) => {
  /** `answer` is the owner's: 'authorized', 'denied' or, on iOS, 'limited'. */
  const self = { answer: 'authorized', entries: [] };
  const granted = new Set();
  let iosAccess = 'undefined';

  const add = async (contact, allowed) => {
    if (!allowed) throw new Error('Permission denied');
    self.entries.push(contact);
    return { ...contact, recordID: String(self.entries.length) };
  };

  const android = {
    PermissionsAndroid: {
      async requestMultiplePermissions(names) {
        const allows = self.answer === 'authorized';
        if (allows) names.forEach((name) => granted.add(name));
        return Object.fromEntries(
          names.map((name) => [name, allows ? 'granted' : 'denied']),
        );
      },
    },
    RCTContacts: {
      addContact: (contact) =>
        add(
          contact,
          NEEDED.every((name) => granted.has(name)),
        ),
    },
  };

  const ios = {
    Contacts: {
      requestPermission: async () => (iosAccess = self.answer),
      addContact: (contact) =>
        add(contact, ['authorized', 'limited'].includes(iosAccess)),
    },
  };

  return Object.assign(self, { modules: () => (isAndroid ? android : ios) });
};
