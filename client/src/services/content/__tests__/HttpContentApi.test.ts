import { MAX_CATALOG_PACKAGE_BYTES } from '@spritefold/core';
import axios, { AxiosError, CanceledError } from 'axios';

import { CATALOG_ITEM, NEWS_ITEMS } from '../../../../test/FakeContentApi';
import { HttpContentApi, REQUEST_TIMEOUT_MS } from '../HttpContentApi';

const adapter = jest.fn();
axios.defaults.adapter = adapter;
const api = new HttpContentApi('https://content.example');

afterEach(() => adapter.mockReset());

function createStatusError(status) {
  return new AxiosError(`status ${status}`, undefined, undefined, undefined, { status });
}

describe.each([
  ['/news', () => api.fetchNews(), NEWS_ITEMS],
  ['/catalog', () => api.fetchCatalog(), [CATALOG_ITEM]],
])('%s', (url, fetchList, items) => {
  it('is requested with a timeout of 10 seconds', async () => {
    adapter.mockResolvedValue({ data: '[]' });

    await fetchList();

    expect(adapter.mock.calls).toMatchObject([[{ url, timeout: 10_000 }]]);
  });

  it('succeeds if the retry does', async () => {
    adapter.mockRejectedValueOnce(createStatusError(503));
    adapter.mockResolvedValue({ data: JSON.stringify(items) });

    expect(await fetchList()).toEqual(items);
  });

  it.each([
    ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED)],
    ['a network error', new AxiosError('network', AxiosError.ERR_NETWORK)],
    ['status 500', createStatusError(500)],
  ])('is unreachable after %s and one retry', async (_description, error) => {
    adapter.mockRejectedValue(error);

    await expect(fetchList()).rejects.toMatchObject({ code: 'unreachable' });
    expect(adapter).toHaveBeenCalledTimes(2);
  });

  it('is not found after status 404, without a retry', async () => {
    adapter.mockRejectedValue(createStatusError(404));

    await expect(fetchList()).rejects.toMatchObject({ code: 'notFound' });
    expect(adapter).toHaveBeenCalledTimes(1);
  });

  it.each(['<html>Sign in</html>', '', '{}', '[{"id":1}]'])('rejects the body %j', async (data) => {
    adapter.mockResolvedValue({ data });

    await expect(fetchList()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('downloadPackage', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** `outcome` resolves to the bytes or to the error. */
  async function startDownload() {
    const controller = new AbortController();
    const transfer = { controller, onProgress: jest.fn() };
    adapter.mockImplementation(
      ({ signal, onDownloadProgress }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new CanceledError()));
          transfer.receiveBytes = (loaded) => onDownloadProgress({ loaded });
          transfer.finishResponse = () => resolve({ data: Uint8Array.of(1, 2).buffer });
        }),
    );
    transfer.outcome = api
      .downloadPackage('maze-1', { signal: controller.signal, onProgress: transfer.onProgress })
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    return transfer;
  }

  it('reports the received byte count', async () => {
    const transfer = await startDownload();

    transfer.receiveBytes(512);

    expect(transfer.onProgress).toHaveBeenCalledWith(512);
  });

  it('outlasts the timeout while bytes keep arriving', async () => {
    const transfer = await startDownload();

    for (const byteCount of [1, 2, 3]) {
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
      transfer.receiveBytes(byteCount);
    }
    transfer.finishResponse();

    expect(await transfer.outcome).toEqual(Uint8Array.of(1, 2));
  });

  it('times out once bytes stop arriving', async () => {
    const transfer = await startDownload();
    transfer.receiveBytes(1);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await transfer.outcome).toMatchObject({ code: 'unreachable' });
  });

  it('stops above the size limit', async () => {
    const transfer = await startDownload();

    transfer.receiveBytes(MAX_CATALOG_PACKAGE_BYTES + 1);

    expect(await transfer.outcome).toMatchObject({ code: 'unreachable' });
  });

  it('aborts the request with the signal', async () => {
    const transfer = await startDownload();

    transfer.controller.abort();

    expect(adapter.mock.calls[0][0].signal.aborted).toBe(true);
  });
});
