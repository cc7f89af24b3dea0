import { useEffect, useState, type ReactNode } from 'react';
import type { FileVault } from '../src/application/ports/FileVault';
import type { MailComposer, MailDraft, MailResult } from '../src/application/ports/MailComposer';
import { Signal } from '../src/domain/Signal';
import { switches } from './switches';

interface OpenDraft extends MailDraft {
  href: string;
  additionalLinks: { name: string; href: string }[];
  finish(result: MailResult): void;
}

const drafts = new Signal<OpenDraft>();

export const dialogMail = (files: FileVault): MailComposer => ({
  compose: async draft => {
    const href = await files.uriOf(draft.attachmentUri);
    const additionalLinks = await Promise.all(
      (draft.additionalAttachments ?? []).map(async ({ name, path }) => ({
        name,
        href: await files.uriOf(path),
      })),
    );
    return switches.noMailAccount
      ? 'unavailable'
      : new Promise(finish => drafts.emit({ ...draft, href, additionalLinks, finish }));
  },
});

/** Stands in for the phone's mail composer. */
export function MailDialog(): ReactNode {
  const [draft, setDraft] = useState<OpenDraft>();
  useEffect(() => drafts.subscribe(setDraft), []);
  if (!draft) {
    return null;
  }
  const finish = (result: MailResult): void => {
    setDraft(undefined);
    draft.finish(result);
  };
  return (
    <dialog
      aria-label="Mail"
      ref={dialog => dialog?.showModal()}
      onCancel={() => finish('cancelled')}
    >
      <h2>Mail</h2>
      <p>This stands in for the phone’s composer. Nothing leaves this machine.</p>
      <label htmlFor="mail-to">To</label>
      <input id="mail-to" readOnly value={draft.to.join(', ')} />
      <label htmlFor="mail-subject">Subject</label>
      <input id="mail-subject" readOnly value={draft.subject} />
      <label htmlFor="mail-body">Body</label>
      <textarea id="mail-body" readOnly rows={9} value={draft.body} />
      <a aria-label="Attachment" href={draft.href} download={draft.attachmentName}>
        Attachment: {draft.attachmentName}
      </a>
      {draft.additionalLinks.map(({ name, href }, index) => (
        <a key={index} href={href} download={name}>
          {name}
        </a>
      ))}
      <button onClick={() => finish('sent')}>Send</button>
      <button onClick={() => finish('cancelled')}>Discard</button>
    </dialog>
  );
}
