import axios from 'axios';
import { signInWithApple } from '../../src/services/account/signIn';
import { createDevice, listServerLogs, relaunchApp, storeLogs } from '../support/devices';

/** Only Apple can sign a token that the server accepts, so this answers that one request. */
function answerAppleVerification(device, signInResult) {
  const requestBodies = [];
  device.httpClient.defaults.adapter = async config => {
    if (config.url !== '/auth/apple') {
      return axios.getAdapter('http')(config);
    }
    requestBodies.push(JSON.parse(config.data));
    return { status: 200, data: signInResult };
  };
  return requestBodies;
}

let device;

beforeEach(async () => {
  device = await createDevice();
  device.appleSignIn.requestIdentityToken = async nonce => `token-for-${nonce}`;
});

test("closing Apple's sheet changes nothing", async () => {
  device.appleSignIn.requestIdentityToken = async () => null;

  expect(await signInWithApple(device)).toBeNull();

  expect(device.session.getState().owner).toBeNull();
});

test('an identity token that the server cannot verify is reported', async () => {
  await expect(signInWithApple(device)).rejects.toMatchObject({ code: 'apple_token_invalid' });
});

describe('a verified identity token', () => {
  let credentials;
  let requestBodies;

  beforeEach(async () => {
    credentials = await device.api.request('post', '/auth/anonymous', { body: {} });
    const signInResult = { ...credentials, outcome: 'created', profileRecords: [] };
    requestBodies = answerAppleVerification(device, signInResult);
  });

  test("is sent with the nonce that Apple's sheet received", async () => {
    await signInWithApple(device);

    const [{ identityToken, nonce }] = requestBodies;
    expect(identityToken).toBe(`token-for-${nonce}`);
  });

  test('starts a session that survives a relaunch', async () => {
    await signInWithApple(device);

    expect((await relaunchApp(device)).session.getState()).toEqual({
      owner: { userId: credentials.userId, signInMethod: 'apple', email: null },
      token: credentials.token,
      isRefused: false,
    });
  });

  test("uploads the device's answers to the account", async () => {
    await storeLogs(device, 3);

    await signInWithApple(device);
    await device.sync.syncNow();

    expect(await listServerLogs(device)).toHaveLength(3);
  });
});
