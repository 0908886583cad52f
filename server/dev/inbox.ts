import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export const inboxMessageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  code: z.string().nullable(),
  receivedAt: z.string(),
});

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  messages: z.infer<typeof inboxMessageSchema>[];
  close(): Promise<void>;
}

async function parseMessage(stream: Readable): Promise<{ subject?: string; text?: string }> {
  // Imported on first use, because loading it is a noticeable part of the start-up time.
  const { simpleParser } = await import('mailparser');
  return simpleParser(stream);
}

/** An SMTP server on loopback that keeps messages in memory and delivers none. */
export async function startInbox(): Promise<Inbox> {
  const messages: Inbox['messages'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({
          to: session.envelope.rcptTo.map(recipient => recipient.address).join(', '),
          subject,
          text,
          code: text.match(/\d{6}/)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
