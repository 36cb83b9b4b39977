import { createFakePlatform } from '../../../test/createFakePlatform';
import {
  buildPackageBytes,
  CATALOG_ITEM,
  CATALOG_PROJECT,
  FakeContentApi,
} from '../../../test/FakeContentApi';
import { createAppServices } from '../../services/createAppServices';

let platform;
let api;
let services;
beforeEach(async () => {
  platform = await createFakePlatform();
  api = new FakeContentApi();
  services = await createAppServices(platform, api);
});

const downloadItem = () => services.downloadStore.getState().downloadItem(CATALOG_ITEM);
const getDownload = () => services.downloadStore.getState().downloadsByItemId.get(CATALOG_ITEM.id);

async function expectNothingStored() {
  expect(await services.projectRepository.listSummaries()).toEqual([]);
  expect(platform.fileSystem.listFilePaths()).toEqual([]);
}

it('imports the package as a new project', async () => {
  await downloadItem();

  const [{ id }] = await services.projectRepository.listSummaries();
  expect(await services.projectRepository.loadProject(id)).toEqual(CATALOG_PROJECT);
});

it('reports the progress of the transfer', () => {
  api.delayResponses();

  void downloadItem();

  expect(getDownload()).toMatchObject({ status: 'running', fraction: 0.4 });
});

it('imports one project for a double tap', async () => {
  await Promise.all([downloadItem(), downloadItem()]);

  expect(await services.projectRepository.listSummaries()).toHaveLength(1);
});

it.each(['unreachable', 'notFound'])('stores nothing when the package is %s', async (errorCode) => {
  api.errorCode = errorCode;

  await downloadItem();

  expect(getDownload()).toEqual({ status: 'failed', errorCode });
  await expectNothingStored();
});

it.each([
  ['an HTML page', async () => new TextEncoder().encode('<html>Sign in</html>'), 'unreachable'],
  ['truncated', async () => (await buildPackageBytes()).subarray(0, 500), 'unreachable'],
  ['of a newer version', () => buildPackageBytes({ formatVersion: 2 }), 'newerVersion'],
])('stores nothing when the package is %s', async (_description, buildBytes, errorCode) => {
  api.packageBytes = await buildBytes();

  await downloadItem();

  expect(getDownload()).toEqual({ status: 'failed', errorCode });
  await expectNothingStored();
});

it('stores nothing when a write fails', async () => {
  platform.faults.failOneWrite(2);

  await downloadItem();

  expect(getDownload()).toEqual({ status: 'failed', errorCode: 'storage' });
  await expectNothingStored();
});

it('leaves no error and no project after Cancel', async () => {
  const releaseResponses = api.delayResponses();
  const download = downloadItem();

  services.downloadStore.getState().cancelDownload(CATALOG_ITEM.id);
  releaseResponses();
  await download;

  expect(getDownload()).toBeUndefined();
  await expectNothingStored();
});

it('clears the error when a retry succeeds', async () => {
  api.errorCode = 'unreachable';
  await downloadItem();
  api.errorCode = undefined;

  expect(await downloadItem()).toBe(true);
  expect(getDownload()).toBeUndefined();
});
