import type { FieldChanges } from '../../../../domain/commands/editCommands';
import type { FormText } from '../../../../domain/entities/FormText';
import { hazardVocabulary, type HazardName } from '../../commonHazards';
import { hasTypedText, talkVocabulary } from './talks';

/** Sets the topic to a built-in hazard, and the notes to its talk unless `notes` were typed. */
export const planTopicChange = (name: HazardName, notes: FormText): FieldChanges => ({
  'data.topic': hazardVocabulary.entries[name],
  'data.notes': hasTypedText(notes) ? notes : talkVocabulary.entries[name],
});
