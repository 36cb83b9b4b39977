import { Linking } from 'react-native';

import { openSystemSettings } from '../systemSettings';

it("opens the app's page in the system settings", async () => {
  await openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
