import { Linking } from 'react-native';
import { getCountry, getTimeZone } from 'react-native-localize';

export const device = {
  now: () => Date.now(),
  // The locale's region, not the SIM's.
  region: getCountry,
  timeZone: getTimeZone,
  openSettings: () => Linking.openSettings(),
  openLink: (url) => Linking.openURL(url),
};
