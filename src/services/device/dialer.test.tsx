import { Linking } from 'react-native';

import { systemDialer } from './dialer';

it('opens the number as a tel URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await systemDialer.dial('+256700000001');
  expect(openUrl).toHaveBeenCalledWith('tel:+256700000001');
});
