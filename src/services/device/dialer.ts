import { Linking } from 'react-native';

export interface Dialer {
  /** Opens the phone's dialer with an E.164 number. Rejects on a device that has none. */
  dial(phone: string): Promise<void>;
}

export const systemDialer: Dialer = {
  dial: (phone) => Linking.openURL(`tel:${phone}`),
};
