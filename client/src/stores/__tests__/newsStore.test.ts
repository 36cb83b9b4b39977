import { createFakePlatform } from '../../../test/createFakePlatform';
import { FakeContentApi, NEWS_ITEMS } from '../../../test/FakeContentApi';
import { createAppServices } from '../../services/createAppServices';

let platform;
let api;
beforeEach(async () => {
  platform = await createFakePlatform();
  api = new FakeContentApi();
});

/** Starts the app and refreshes the news. */
async function openNews() {
  const { getState } = (await createAppServices(platform, api)).newsStore;
  await getState().refreshNews();
  return getState;
}

it('sorts the items by date, newest first', async () => {
  api.newsItems = [...NEWS_ITEMS].reverse();

  const getState = await openNews();

  expect(getState()).toMatchObject({ status: 'loaded', items: NEWS_ITEMS });
});

it.each(['unreachable', 'notFound'])('shows the cache when the list is %s', async (errorCode) => {
  const { fetchedAt } = (await openNews())();
  api.errorCode = errorCode;

  const getState = await openNews();

  expect(getState()).toMatchObject({ status: errorCode, items: NEWS_ITEMS, fetchedAt });
});

it('keeps the cache when the server returns an empty list', async () => {
  await openNews();
  api.newsItems = [];

  const getState = await openNews();

  expect(getState()).toMatchObject({ status: 'loaded', items: NEWS_ITEMS });
});

it('removes an item that the server no longer lists', async () => {
  await openNews();
  api.newsItems = [NEWS_ITEMS[0]];

  const getState = await openNews();

  expect(getState().items).toHaveLength(1);
});

it('keeps read marks across a restart and a refresh', async () => {
  const { markItemRead } = (await openNews())();
  await markItemRead('n11');

  const getState = await openNews();

  expect(getState().items.map((item) => item.isRead)).toEqual([false, true]);
});

it('shows fetched items that cannot be cached', async () => {
  const { getState } = (await createAppServices(platform, api)).newsStore;
  platform.faults.failAllWrites();

  await getState().refreshNews();

  expect(getState()).toMatchObject({ status: 'loaded', items: NEWS_ITEMS });
});

it('sends one request for overlapping refreshes', async () => {
  const { refreshNews } = (await createAppServices(platform, api)).newsStore.getState();

  await Promise.all([refreshNews(), refreshNews()]);

  expect(api.requestCount).toBe(1);
});
