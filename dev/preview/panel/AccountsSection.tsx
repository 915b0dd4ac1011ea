import { useEffect, useState, type ReactElement } from 'react';

import { fetchMailbox, type MailMessage } from '@dev/devRoutes';
import { UNREACHABLE_BACKEND } from '@dev/standIns/network';

import { backend } from '../backend';
import type { PreviewDevice } from '../phone/previewDevice';
import { Section } from './controls';
import { useTask } from './hooks';

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 30;

function Mailbox(): ReactElement {
  /** Newest first. Null while the server does not answer. */
  const [messages, setMessages] = useState<MailMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetchMailbox(backend).then(
        mailbox => setMessages(mailbox.slice(-MAX_MESSAGE_COUNT).reverse()),
        () => setMessages(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (messages === null) return <p className="hint">The server is not answering.</p>;
  if (messages.length === 0) return <p className="hint">Emailed sign-in codes appear here.</p>;
  return (
    <ul aria-label="Mailbox" tabIndex={0}>
      {messages.map(({ to, subject, body, code, sentAt }, index) => (
        <li key={`${sentAt} ${index}`} className="row item" title={body}>
          <span>
            {to}
            {code === null && <span className="hint">{subject}</span>}
          </span>
          {code && <code>{code}</code>}
        </li>
      ))}
    </ul>
  );
}

export function AccountsSection({ device }: { device: PreviewDevice }): ReactElement {
  const { isBusy, errorMessage, runTask } = useTask();

  if (backend === UNREACHABLE_BACKEND) {
    return (
      <Section title="Accounts">
        <p className="hint">
          The server is not running, so sign-in and teams are unavailable. The terminal names the
          fix.
        </p>
      </Section>
    );
  }

  return (
    <Section title="Accounts" errorMessage={errorMessage}>
      <div className="buttons">
        {(['admin', 'player'] as const).map(role => (
          <button
            key={role}
            className="button"
            disabled={isBusy}
            onClick={() => runTask(() => device.signInAsTestLogin(role))}
          >
            Sign in as {role}
          </button>
        ))}
      </div>
      <p className="hint">
        Both play for the demo team. Use one on each phone to see live updates.
      </p>
      <h2>Mailbox</h2>
      <Mailbox />
    </Section>
  );
}
