import { format } from 'date-fns';
import type { ReactElement } from 'react';

import type { SharedFile } from '@dev/standIns/share';

import type { PreviewGateways } from '../phone/createPreviewGateways';
import { Glyph, Section } from './controls';
import { useObservable } from './hooks';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The phone's notification centre and share sheet. */
export function ActivitySection({ gateways }: { gateways: PreviewGateways }): ReactElement {
  const { shownMessages, scheduledMessages } = useObservable(gateways.push.notifications);
  const { texts, files } = useObservable(gateways.share.shared);
  const isEmpty = [shownMessages, scheduledMessages, texts, files].every(list => list.length === 0);

  return (
    <Section title="Notifications and sharing">
      {isEmpty && <p className="hint">What the phone notifies or shares appears here.</p>}
      {shownMessages.map(message => (
        <button
          key={message.id}
          className="item"
          onClick={() => gateways.push.openMessage(message)}
        >
          <Glyph name="bell" /> {message.title}
          <span className="hint">{message.body}</span>
        </button>
      ))}
      {files.map((file, index) => (
        <button key={index} className="item" onClick={() => downloadFile(file)}>
          <Glyph name="download" /> {file.name}
        </button>
      ))}
      {texts.map((text, index) => (
        <p key={index} className="item">
          <Glyph name="share-variant" /> {text}
        </p>
      ))}
      {scheduledMessages.length > 0 && (
        <details>
          <summary className="hint">Scheduled reminders: {scheduledMessages.length}</summary>
          {scheduledMessages.map(({ id, title, timestampMs }) => (
            <p key={id} className="row">
              {title} <span className="hint">{format(timestampMs, 'EEE d MMM HH:mm')}</span>
            </p>
          ))}
        </details>
      )}
    </Section>
  );
}
