import { Linking, Platform } from 'react-native';

// Only a + and digits reach a link, whatever storage holds.
const link = (scheme, number) => `${scheme}:${number.replace(/[^\d+]/g, '')}`;

export const dialer = {
  canCall: () => Linking.canOpenURL('tel:0').catch(() => false),

  call: (number) =>
    Linking.openURL(link('tel', number)).catch((error) => {
      // iOS also rejects when the owner cancels its "Call?" prompt.
      if (Platform.OS !== 'ios') throw error;
    }),

  sms: (number) => Linking.openURL(link('sms', number)),
};
