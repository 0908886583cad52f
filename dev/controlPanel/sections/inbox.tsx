import { useEffect, useState, type ReactElement } from 'react';
import type { ControlSection, ControlsProps } from '../section';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 3;

interface InboxMessage {
  to: string;
  subject: string;
  code: string | null;
  receivedAt: string;
}

async function fetchMessages(serverUrl: string | undefined): Promise<InboxMessage[]> {
  const response = await fetch(`${serverUrl}/dev/inbox`);
  const { messages } = await response.json();
  return messages.slice(0, MAX_MESSAGE_COUNT);
}

function InboxControls({ preview }: ControlsProps): ReactElement {
  const serverUrl = preview.httpClient.defaults.baseURL;
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const intervalId = setInterval(
      () => fetchMessages(serverUrl).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [serverUrl]);

  if (messages === null) {
    return <p>The server at {serverUrl} is not running.</p>;
  }
  return (
    <>
      {messages.length === 0 && <p>Sign-in codes for any address appear here.</p>}
      {messages.map(({ to, subject, code, receivedAt }) => (
        <p key={receivedAt} title={subject}>
          <mark>{code}</mark> to {to} at {new Date(receivedAt).toLocaleTimeString()}
        </p>
      ))}
    </>
  );
}

export const section: ControlSection = { title: 'Inbox', Controls: InboxControls };
