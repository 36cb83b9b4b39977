import { render, screen } from '@testing-library/react-native';

import { PlatformContext } from '../../../platform/PlatformContext';
import { ReleaseNotes } from '..';

const DETAILS = {
  appVersion: '1.2.0',
  buildNumber: '34',
  model: 'Pixel 8',
  systemName: 'Android',
  systemVersion: '15',
};

it('shows the app version and the device', () => {
  render(
    <PlatformContext value={{ getDeviceDetails: () => DETAILS }}>
      <ReleaseNotes />
    </PlatformContext>,
  );

  expect(screen.getByText('Version 1.2.0 (34)\nPixel 8, Android 15')).toBeOnTheScreen();
});
