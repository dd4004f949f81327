import { AxiosError } from 'axios';

import { fetchCatalog } from './books';
import { createApiClient } from './client';

function createClient(adapter) {
  const client = createApiClient('http://server.test');
  client.defaults.adapter = adapter;
  return client;
}

it('rejects the HTML page of a captive portal', async () => {
  const client = createClient(async (config) => ({
    status: 200,
    headers: {},
    config,
    data: '<html>Sign in</html>',
  }));

  await expect(fetchCatalog(client)).rejects.toMatchObject({ code: 'internal' });
});

it.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'offline'],
])('maps %s to the code %s', async (axiosCode, expectedCode) => {
  const client = createClient((config) => Promise.reject(new AxiosError('failed', axiosCode, config)));

  await expect(fetchCatalog(client)).rejects.toMatchObject({ code: expectedCode });
});
