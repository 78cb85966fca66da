import { Linking } from 'react-native';
import {
  getCountry,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

export const device = {
  now: () => Date.now(),
  locale: () => ({
    // The language's region, not the SIM's.
    region: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
  openSettings: () => Linking.openSettings(),
  openLink: (url) => Linking.openURL(url),
};
