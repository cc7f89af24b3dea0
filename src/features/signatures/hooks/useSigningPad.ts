import { useState } from 'react';
import type { OpenedForm } from '../../../application/openForm';
import { useAttempt } from '../../../components';
import { headingOf } from '../../../domain/services/presentation';
import { slotsOf } from '../../../domain/services/signing';
import { shorten } from '../../../domain/services/text';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { strokePath, type InkStroke } from '../../ink';
import { isBlankInk, signatureScene } from '../domain/signatureInk';

export interface SigningPadModel {
  title: string;
  detail: string;
  name: string;
  setName(name: string): void;
  nameError: string | undefined;
  strokes: InkStroke[];
  addStroke(stroke: InkStroke): void;
  clear(): void;
  ready: boolean;
  busy: boolean;
  done(): void;
  cancel(): void;
}

export function useSigningPad(opened: OpenedForm): SigningPadModel {
  const { form, definition } = opened;
  const stack = useStack();
  const signForm = useService('signForm');
  const { attempt, busy } = useAttempt();
  const heading = headingOf(form, definition, opened);
  const [place] = slotsOf(form, definition);
  const [name, setName] = useState(
    place?.signature?.signerName ??
      (place?.slot.signer === 'from' ? form.from : form.to?.name) ??
      '',
  );
  const [strokes, setStrokes] = useState<InkStroke[]>([]);
  const inked = !isBlankInk(strokes);
  const [detail] = heading.keyDetails;

  return {
    title: `${heading.name} ${heading.number}`,
    detail: detail ? `${detail.label}: ${shorten(detail.value, 140)}` : heading.date,
    name,
    setName,
    nameError: inked && !name.trim() ? 'Enter your name' : undefined,
    strokes,
    addStroke: stroke => setStrokes(drawn => [...drawn, stroke]),
    clear: () => setStrokes([]),
    ready: inked && Boolean(name.trim()),
    busy,
    done: () =>
      attempt('Could not save', async () => {
        await signForm.execute({
          formId: form.id,
          signerName: name,
          ink: signatureScene(strokes, strokes.map(strokePath)),
        });
        stack.goBack();
      }),
    cancel: stack.goBack,
  };
}
