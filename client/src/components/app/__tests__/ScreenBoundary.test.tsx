import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';

async function renderFailingScreen() {
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderScreen(<Content />, await openTestProject());
  return Content;
}

describe('ScreenBoundary', () => {
  it('replaces a screen that throws with an explanation', async () => {
    await renderFailingScreen();

    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  it('renders the screen again on "Retry"', async () => {
    const Content = await renderFailingScreen();
    Content.mockImplementation(() => <Text>Recovered</Text>);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
