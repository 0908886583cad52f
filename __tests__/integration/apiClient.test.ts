import { readFileSync } from 'node:fs';
import { createI18n } from '../../src/i18n';
import { describeError } from '../../src/i18n/errorDescriptions';
import { trackEvent } from '../../src/services/analytics';
import { PUBLIC_PATHS } from '../../src/services/api/apiClient';
import { ApiError } from '../../src/services/api/apiError';
import { createDevice, interceptRequests, recordRoutes } from '../support/devices';

const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

test('PUBLIC_PATHS lists exactly the routes that take no bearer token', () => {
  const expectedPaths = Object.keys(openApi.paths).filter(path =>
    Object.values(openApi.paths[path]).every(operation => operation.security.length === 0),
  );

  expect(PUBLIC_PATHS).toEqual(expectedPaths.sort());
});

test.each(['en', 'ko'])("each of the server's error codes has a text in %s", language => {
  const { t } = createI18n(language);

  const untranslatedCodes = openApi.components.schemas.ErrorCode.enum.filter(
    code => describeError(t, new ApiError(code, '')) === t('common.actionFailed'),
  );

  expect(untranslatedCodes).toEqual([]);
});

test('simultaneous first requests create one guest account', async () => {
  const device = await createDevice();
  const routes = recordRoutes(device);

  await Promise.all([device.api.request('get', '/account'), device.api.request('get', '/account')]);

  expect(routes).toEqual(['post /auth/anonymous', 'get /account', 'get /account']);
});

test("an error carries the server's code", async () => {
  const { api } = await createDevice();
  const path = { groupId: '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b' };

  await expect(api.request('post', '/groups/{groupId}/leave', { path })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an event carries the install id and no bearer token', async () => {
  const device = await createDevice();
  await device.sync.syncNow();
  const eventResponse = new Promise(resolve => {
    interceptRequests(device, sendRequest => {
      const response = sendRequest();
      resolve(response);
      return response;
    });
  });

  trackEvent(device, 'app_opened');

  const { status, config } = await eventResponse;
  expect(status).toBe(204);
  expect(config.headers.Authorization).toBeUndefined();
  expect(JSON.parse(config.data)).toEqual({
    installId: device.settings.getState().installId,
    events: [{ name: 'app_opened', at: '2027-03-01T23:30:00.000Z' }],
  });
});
