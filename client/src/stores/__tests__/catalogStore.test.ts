import { createFakePlatform } from '../../../test/createFakePlatform';
import { CATALOG_ITEM, FakeContentApi } from '../../../test/FakeContentApi';
import { createAppServices } from '../../services/createAppServices';

let platform;
let api;
beforeEach(async () => {
  platform = await createFakePlatform();
  api = new FakeContentApi();
});

/** Starts the app and refreshes the catalogue. */
async function openLearn() {
  const services = await createAppServices(platform, api);
  await services.catalogStore.getState().refreshCatalog();
  return services;
}

async function downloadSample({ downloadStore, projectRepository }) {
  await downloadStore.getState().downloadItem(CATALOG_ITEM);
  const [summary] = await projectRepository.listSummaries();
  return summary.id;
}

it.each(['unreachable', 'notFound'])('shows the cache when the list is %s', async (errorCode) => {
  await openLearn();
  api.errorCode = errorCode;

  const { catalogStore } = await openLearn();

  expect(catalogStore.getState()).toMatchObject({ status: errorCode, items: [CATALOG_ITEM] });
});

it('keeps the cache when the server returns an empty list', async () => {
  await openLearn();
  api.catalogItems = [];

  const { catalogStore } = await openLearn();

  expect(catalogStore.getState()).toMatchObject({ status: 'loaded', items: [CATALOG_ITEM] });
});

it('remembers the project of a downloaded item across a restart', async () => {
  const projectId = await downloadSample(await openLearn());

  const { catalogStore } = await openLearn();

  expect(catalogStore.getState().projectIdsByItemId.get(CATALOG_ITEM.id)).toBe(projectId);
});

it('offers an item again once its project is deleted', async () => {
  const services = await openLearn();
  await services.projectLibrary.deleteProject(await downloadSample(services));

  await services.catalogStore.getState().refreshCatalog();

  expect(services.catalogStore.getState().projectIdsByItemId.size).toBe(0);
});
