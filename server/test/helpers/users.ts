import supertest from 'supertest';

/** `api` sends the user's bearer token with every request. */
export function createClient(server, credentials) {
  return {
    ...credentials,
    api: supertest.agent(server.url).auth(credentials.token, { type: 'bearer' }),
  };
}

export async function createGuest(server) {
  const response = await supertest(server.url).post('/auth/anonymous').send({}).expect(200);
  return createClient(server, response.body);
}
