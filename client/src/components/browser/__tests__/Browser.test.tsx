import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../test/createFakePlatform';
import { PlatformContext } from '../../../platform/PlatformContext';
import { Browser } from '..';

async function renderBrowser(url = 'https://example.com') {
  render(
    <PlatformContext value={await createFakePlatform()}>
      <Browser url={url} />
    </PlatformContext>,
  );
}

it('shows a spinner until the page has loaded', async () => {
  await renderBrowser();
  expect(screen.getByLabelText('Loading the page')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('browser-view'), 'loadEnd');

  expect(screen.queryByLabelText('Loading the page')).toBeNull();
});

it('loads a failed page again on Retry', async () => {
  await renderBrowser();
  fireEvent(screen.getByTestId('browser-view'), 'loadError');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByTestId('browser-view')).toBeOnTheScreen();
});

it('does not open a URL of another scheme', async () => {
  await renderBrowser('file:///data/app.db');

  expect(screen.queryByTestId('browser-view')).toBeNull();
});

it('does not follow a link to another scheme', async () => {
  await renderBrowser();

  expect(screen.getByTestId('browser-view').props.isUrlAllowed('intent://scan')).toBe(false);
});
