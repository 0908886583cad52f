import { Agent } from 'node:http';
import supertest from 'supertest';

/** Keeps its connections open, as a phone or a browser does. supertest opens one for each request. */
export function createKeepAliveAgent(url: string) {
  const httpAgent = new Agent({ keepAlive: true });
  return supertest.agent(url).use(request => request.agent(httpAgent));
}
