// Relies on patches/react-native-contacts+8.0.10.patch; see docs/publishing.md.
import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

// The library reads a new contact back, yet its own request asks only to read.
const requestOnAndroid = async () => {
  const { READ_CONTACTS, WRITE_CONTACTS } = PermissionsAndroid.PERMISSIONS;
  const wanted = [READ_CONTACTS, WRITE_CONTACTS];
  const answers = await PermissionsAndroid.requestMultiple(wanted);
  return wanted.every(
    (permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED,
  );
};

const requestOnIos = async () =>
  ['authorized', 'limited'].includes(await Contacts.requestPermission());

export const deviceContacts = {
  requestPermission: () =>
    Platform.OS === 'android' ? requestOnAndroid() : requestOnIos(),

  async create({ name, phone, note }) {
    const created = await Contacts.addContact({
      givenName: name,
      phoneNumbers: [{ label: 'mobile', number: phone }],
      // On iOS a note needs an entitlement from Apple.
      ...(Platform.OS === 'android' && { note }),
    });
    if (!created?.recordID) throw new Error('The contact was not created');
    return created.recordID;
  },
};
