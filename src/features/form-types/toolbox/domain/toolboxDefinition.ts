import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { listCrewSuggestions } from '../../../../domain/services/signing';
import { toolboxSchema, type ToolboxData } from './ToolboxData';

function buildToolboxBlocks(data: ToolboxData): PdfBlock[] {
  return [
    { kind: 'text', title: 'Topic', text: data.topic },
    {
      kind: 'facts',
      facts: [
        { label: 'Time', value: data.time },
        { label: 'Led by', value: data.ledBy },
      ],
    },
    { kind: 'text', title: 'Discussion notes', text: data.notes },
    { kind: 'text', title: 'Workers’ concerns', text: data.concerns },
    { kind: 'text', title: 'Actions', text: data.actions },
  ];
}

export const toolboxDefinition: FormDefinition<ToolboxData> = {
  type: 'toolbox',
  name: 'Tool Box Meeting',
  purpose: 'A safety talk and who attended',
  defaultPrefix: 'TB-',
  schema: toolboxSchema,
  signedBy: {
    role: 'attendee',
    roleName: 'Attendee',
    title: 'Attendees',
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
  keyDetails: ({ topic, ledBy }) => [
    { label: 'Topic', value: topic },
    { label: 'Led by', value: ledBy },
  ],
  blocks: buildToolboxBlocks,
  // `time` and `concerns` record what happened at one meeting, so a copy starts without them.
  duplicate: data => ({ ...data, time: '', concerns: '' }),
  suggestions: [
    { category: 'crew', listSuggestions: ({ attendees }) => listCrewSuggestions(attendees) },
  ],
};
