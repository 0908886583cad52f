import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { consumeRateLimit, limitFailures, reserveRateLimits } from '../rateLimits/rateLimiter.js';
import { verifyAppleToken } from './apple.js';
import { consumeEmailCode, sendEmailCode } from './emailCodes.js';
import {
  appleSignInSchema,
  credentialsSchema,
  emailCodeRequestSchema,
  emailSignInSchema,
  signInResultSchema,
} from './schemas.js';
import { createSession, deleteSession } from './sessions.js';
import { signInWithIdentity } from './signIn.js';
import { createUser } from './users.js';

export const authRoutes = [
  defineRoute({
    operationId: 'createGuestAccount',
    summary: 'Create a guest account and its session',
    method: 'post',
    path: '/auth/anonymous',
    access: 'public',
    body: z.object({}),
    response: credentialsSchema,
    errorCodes: ['rate_limited'],
    async handleRequest({ clientAddress }, dependencies) {
      await consumeRateLimit(dependencies, 'guestAccountsPerClient', clientAddress);
      const now = dependencies.clock.getNow();
      return dependencies.database.transaction(async transaction => {
        const userId = await createUser(transaction, 'guest', now);
        return { token: await createSession(transaction, userId, now), userId };
      });
    },
  }),
  defineRoute({
    operationId: 'requestEmailCode',
    summary: 'Send a six-digit sign-in code to an email address',
    method: 'post',
    path: '/auth/email/request',
    access: 'public',
    body: emailCodeRequestSchema,
    errorCodes: ['rate_limited', 'mail_unavailable'],
    async handleRequest({ body, clientAddress }, dependencies) {
      await consumeRateLimit(dependencies, 'emailRequestsPerClient', clientAddress);
      const refundLimits = await reserveRateLimits(dependencies, {
        emailRequestsPerAddress: body.email,
        dailyEmailRequestsPerAddress: body.email,
      });
      try {
        await sendEmailCode(dependencies, body.email, body.language ?? 'en');
      } catch (error) {
        // Retries during an SMTP outage must not lock the address out after it ends.
        await refundLimits();
        throw error;
      }
    },
  }),
  defineRoute({
    operationId: 'signInWithEmail',
    summary: 'Sign in with an emailed code, upgrading or merging a guest bearer',
    method: 'post',
    path: '/auth/email/verify',
    access: 'optionalUser',
    body: emailSignInSchema,
    response: signInResultSchema,
    errorCodes: ['email_code_invalid', 'email_code_expired', 'rate_limited'],
    async handleRequest({ session, body, clientAddress }, dependencies) {
      await limitFailures(dependencies, { signInFailuresPerClient: clientAddress }, () =>
        consumeEmailCode(dependencies, body.email, body.code),
      );
      return signInWithIdentity(dependencies, { provider: 'email', subject: body.email }, session);
    },
  }),
  defineRoute({
    operationId: 'signInWithApple',
    summary: 'Sign in with an Apple identity token, upgrading or merging a guest bearer',
    method: 'post',
    path: '/auth/apple',
    access: 'optionalUser',
    body: appleSignInSchema,
    response: signInResultSchema,
    errorCodes: ['apple_token_invalid', 'rate_limited'],
    async handleRequest({ session, body, clientAddress }, dependencies) {
      const subject = await limitFailures(
        dependencies,
        { signInFailuresPerClient: clientAddress },
        () => verifyAppleToken(dependencies, body.identityToken, body.nonce),
      );
      return signInWithIdentity(dependencies, { provider: 'apple', subject }, session);
    },
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "End this device's session",
    method: 'post',
    path: '/auth/logout',
    access: 'user',
    handleRequest({ session }, { database }) {
      return deleteSession(database, session);
    },
  }),
];
