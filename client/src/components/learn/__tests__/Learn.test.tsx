import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakePlatform } from '../../../../test/createFakePlatform';
import { CATALOG_ITEM, FakeContentApi } from '../../../../test/FakeContentApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createAppServices } from '../../../services/createAppServices';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../theme';
import { Learn } from '..';

function advancePastDoubleTap() {
  return act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
}

async function renderLearn() {
  const api = new FakeContentApi();
  const platform = await createFakePlatform();
  const services = await createAppServices(platform, api);
  jest.useFakeTimers();
  await renderScreen(<Learn />, { platform, services });
  await screen.findByText('Maze');
  await advancePastDoubleTap();
  return { api, services };
}

afterEach(() => jest.useRealTimers());

it.each(['Beginner', '471 KB'])('shows "%s" for an item', async (text) => {
  await renderLearn();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('loads the catalogue again when it is pulled down', async () => {
  const { api } = await renderLearn();
  api.catalogItems = [{ ...CATALOG_ITEM, title: 'Racer' }];

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText('Racer')).toBeOnTheScreen();
});

describe('Cancel, which replaces Download,', () => {
  async function startDownload() {
    const { api, services } = await renderLearn();
    api.delayResponses();
    fireEvent.press(screen.getByLabelText('Download Maze'));
    return services.downloadStore.getState().downloadsByItemId.get(CATALOG_ITEM.id).controller;
  }

  it('ignores the second tap of a double tap', async () => {
    const { signal } = await startDownload();

    fireEvent.press(screen.getByLabelText('Cancel Maze'));

    expect(signal.aborted).toBe(false);
  });

  it('aborts the download on a later tap', async () => {
    const { signal } = await startDownload();
    await advancePastDoubleTap();

    fireEvent.press(screen.getByLabelText('Cancel Maze'));

    expect(signal.aborted).toBe(true);
  });
});
