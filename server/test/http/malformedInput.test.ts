import { describe, expect, test } from 'vitest';
import { createSample, operations, resolveSchema, sendOperation } from '../helpers/operations.js';
import { createPopulatedAccount } from '../helpers/storedData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createGuest, createPremiumUser } from '../helpers/users.js';

const server = useTestServer();

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}],
  ...[-1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', 'a\0b', '\ud800', `'";\\{%`, '__proto__', '합'.repeat(200), 'x'.repeat(10_000)],
  ...[
    '0000-01-01',
    '1969-01-01',
    '2027-02-30',
    '2999-12-31',
    '0000-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
  ],
];

/** Yields copies of a valid value in which one nested field or item is replaced. */
function* generateMutations(reference) {
  const schema = resolveSchema(reference);
  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    for (const value of [...BOUNDARY_VALUES, ...generateMutations(property)]) {
      yield { ...createSample(schema), [name]: value };
    }
  }
  if (schema.items) {
    for (const value of [...BOUNDARY_VALUES, ...generateMutations(schema.items)]) {
      yield [value];
    }
    yield Array(schema.maxItems).fill(createSample(schema.items));
    yield Array(schema.maxItems + 1).fill(createSample(schema.items));
  }
}

function listMutatedInputs({ schemas }) {
  return Object.entries(schemas).flatMap(([location, schema]) =>
    [...generateMutations(schema ?? {})].map(value => ({ [location]: value })),
  );
}

test.each(operations.filter(operation => listMutatedInputs(operation).length > 0))(
  '$name never answers 5xx to a malformed field',
  async operation => {
    const user = await createPopulatedAccount(server);
    const validInputs = { path: { groupId: user.group.id } };
    const baseline = await sendOperation(user.api, operation, validInputs);
    expect(baseline.body.code).not.toBe('invalid_request');

    for (const inputs of listMutatedInputs(operation)) {
      const response = await sendOperation(user.api, operation, { ...validInputs, ...inputs });
      expect(response.status, JSON.stringify(inputs).slice(0, 400)).toBeLessThan(500);
    }
  },
);

describe.each(operations.filter(({ schemas }) => schemas.body))('$name', operation => {
  test('refuses a body that is not a JSON object', async () => {
    const user = await createPremiumUser(server);

    for (const rawBody of [
      '{"logs":',
      'null',
      '"text"',
      '[]',
      `${'['.repeat(10_000)}${']'.repeat(10_000)}`,
    ]) {
      const response = await sendOperation(user.api, operation, { rawBody });
      expect(response.body).toEqual({
        code: 'invalid_request',
        message: expect.stringMatching(/^body/),
      });
    }
  });

  test('refuses a body of 10 MB', async () => {
    const user = await createPremiumUser(server);

    const response = await sendOperation(user.api, operation, { rawBody: ' '.repeat(10_000_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

test('refuses a path with invalid percent-encoding', async () => {
  const response = await server.api.post('/groups/%E0%A4%A/leave');

  expect(response.body).toEqual({
    code: 'invalid_request',
    message: 'path: Invalid percent-encoding',
  });
});

test.each([
  ['Content-Encoding', 'gzip'],
  ['Content-Type', 'application/json; charset=euc-kr'],
  ['Content-Type', 'text/plain'],
])('refuses a JSON body sent with %s: %s', async (header, value) => {
  const user = await createGuest(server);

  const response = await user.api
    .post('/sync/logs')
    .type('json')
    .set(header, value)
    .send('{"logs":[]}');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
