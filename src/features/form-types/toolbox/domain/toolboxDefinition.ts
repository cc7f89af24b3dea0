import { msg } from '@lingui/core/macro';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { listCrewSuggestions } from '../../../../domain/services/signing';
import { controlVocabulary, hazardVocabulary } from '../../commonHazards';
import { talkVocabulary } from './talks';
import { toolboxSchema, type ToolboxData } from './ToolboxData';

function buildToolboxBlocks(data: ToolboxData, { locale, resolveText }: PrintContext): PdfBlock[] {
  const { t } = locale;
  return [
    { kind: 'text', title: t(msg`Topic`), text: resolveText(data.topic) },
    {
      kind: 'facts',
      facts: [
        { label: t(msg`Time`), value: data.time },
        { label: t(msg`Led by`), value: data.ledBy },
      ],
    },
    { kind: 'text', title: t(msg`Discussion notes`), text: resolveText(data.notes) },
    { kind: 'text', title: t(msg`Workers’ concerns`), text: data.concerns },
    { kind: 'text', title: t(msg`Actions`), text: data.actions },
  ];
}

export const toolboxDefinition: FormDefinition<ToolboxData> = {
  type: 'toolbox',
  name: msg`Tool Box Meeting`,
  purpose: msg`A safety talk and who attended`,
  standingRecipientsLabel: msg`Use for every Tool Box Meeting on this project`,
  isSafetyForm: true,
  defaultPrefix: 'TB-',
  schema: toolboxSchema,
  vocabularies: [hazardVocabulary, controlVocabulary, talkVocabulary],
  signedBy: {
    role: 'attendee',
    roleName: msg`Attendee`,
    title: msg`Attendees`,
    read: ({ attendees }) => attendees,
    write: (data, attendees) => ({ ...data, attendees }),
  },

  blank: () => ({
    topic: '',
    notes: '',
    actions: '',
    attendees: [],
    time: '',
    ledBy: '',
    concerns: '',
  }),
  needsSignature: () => false,
  listTitle: ({ topic }) => topic,
  keyDetails: ({ topic, ledBy }, { locale, resolveText }) => [
    { label: locale.t(msg`Topic`), value: resolveText(topic) },
    { label: locale.t(msg`Led by`), value: ledBy },
  ],
  blocks: buildToolboxBlocks,
  // These fields record what happened at one meeting, so a copy starts without them.
  duplicate: data => ({ ...data, time: '', concerns: '', actions: '' }),
  suggestions: [
    { category: 'crew', listSuggestions: ({ attendees }) => listCrewSuggestions(attendees) },
  ],
};
