import { z } from 'zod';
import { getFirstRow } from '../src/database/connection.js';
import { issueCodeBatch } from '../src/entitlements/activationCodes.js';
import { productIdSchema } from '../src/entitlements/schemas.js';
import { defineRoute, type Route } from '../src/http/route.js';
import { inboxMessageSchema, type Inbox } from './inbox.js';

export function createDevRoutes(inbox: Inbox): Route[] {
  return [
    defineRoute({
      operationId: 'listInboxMessages',
      summary: 'List the messages of the local SMTP inbox, newest first',
      method: 'get',
      path: '/dev/inbox',
      access: 'public',
      query: z.object({ to: z.string().trim().toLowerCase().optional() }),
      response: z.object({ messages: z.array(inboxMessageSchema) }),
      async handleRequest({ query }) {
        return { messages: inbox.messages.filter(message => !query.to || message.to === query.to) };
      },
    }),
    defineRoute({
      operationId: 'issueActivationCode',
      summary: 'Issue one activation code without a purchase',
      method: 'post',
      path: '/dev/activation-codes',
      access: 'public',
      body: z.object({ productId: productIdSchema }),
      response: z.object({ code: z.string() }),
      async handleRequest({ body }, { database, clock }) {
        const request = { productId: body.productId, label: 'Development', codeCount: 1 };
        const { codes } = await issueCodeBatch(database, request, clock.getNow());
        return { code: getFirstRow(codes) };
      },
    }),
  ];
}
