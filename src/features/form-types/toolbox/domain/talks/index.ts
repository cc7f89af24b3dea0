import {
  isBuiltInText,
  type BuiltInText,
  type FormText,
} from '../../../../../domain/entities/FormText';
import { limits } from '../../../../../domain/limits';
import type { TextResolver } from '../../../../../domain/services/builtInText';
import { defineVocabulary } from '../../../../../domain/Vocabulary';
import { findCommonHazard, type HazardName } from '../../../commonHazards';
import { airQualityTalks } from './airQualityTalks';
import { equipmentTalks } from './equipmentTalks';
import { heightTalks } from './heightTalks';
import { siteConditionTalks } from './siteConditionTalks';

/** A talk for each built-in hazard. Legal thresholds differ by place, so none is stated. */
export const talkVocabulary = defineVocabulary<HazardName>('talk', {
  ...heightTalks,
  ...equipmentTalks,
  ...airQualityTalks,
  ...siteConditionTalks,
});

export function findTalk(topic: FormText, resolveText: TextResolver): BuiltInText | undefined {
  const name = findCommonHazard(topic, resolveText)?.name;
  return name && talkVocabulary.entries[name];
}

/** Typed notes are never replaced by a talk. */
export const hasTypedText = (notes: FormText): boolean =>
  !isBuiltInText(notes) && notes.trim() !== '';

/**
 * Returns `talk` in place of blank or built-in `notes`, and its words after typed ones. Returns
 * `undefined` if `notes` hold most of its lines already, or have no room for it.
 */
export function appendTalk(
  notes: FormText,
  talk: BuiltInText,
  resolveText: TextResolver,
): FormText | undefined {
  const notesText = resolveText(notes).trimEnd();
  const talkLines = resolveText(talk).split('\n').filter(Boolean);
  if (talkLines.filter(line => notesText.includes(line)).length > talkLines.length / 2) {
    return undefined;
  }
  if (!hasTypedText(notes)) {
    return talk;
  }
  const combinedText = `${notesText}\n\n${resolveText(talk)}`;
  return combinedText.length <= limits.notesCharacters ? combinedText : undefined;
}
