import { msg } from '@lingui/core/macro';
import { isBuiltInText, type BuiltInText, type FormText } from '../../domain/entities/FormText';
import type { TextResolver } from '../../domain/services/builtInText';
import { foldText, oneLine } from '../../domain/services/text';
import { defineVocabulary } from '../../domain/Vocabulary';

/** The Hazard Assessment's pick-list, which is also the list of Tool Box topics. */
export const hazardVocabulary = defineVocabulary('hazard', {
  roofEdge: msg`Roof edge or skylight`,
  ladder: msg`Ladder`,
  lift: msg`Lift`,
  sharpMetal: msg`Sharp metal`,
  liveElectrical: msg`Live electrical`,
  beltsAndFans: msg`Belts and fans`,
  hotWork: msg`Hot work`,
  refrigerant: msg`Refrigerant`,
  gasOrCo: msg`Gas or CO`,
  cranePick: msg`Crane pick`,
  manualLifting: msg`Manual lifting`,
  overheadWork: msg`Overhead work`,
  silica: msg`Silica or fibreglass`,
  suspectedAsbestos: msg`Suspected asbestos`,
  confinedSpace: msg`Confined space`,
  noise: msg`Noise`,
  heatOrCold: msg`Heat or cold`,
  slipsAndTrips: msg`Slips and trips`,
  traffic: msg`Traffic`,
  workingAlone: msg`Working alone`,
});

export type HazardName = keyof typeof hazardVocabulary.entries;

/** A suggestion for each hazard, which the user edits. It claims compliance with no standard. */
export const controlVocabulary = defineVocabulary<HazardName>('control', {
  roofEdge: msg`Set up guardrails, cover openings and tie off`,
  ladder: msg`Inspect before use and secure it`,
  lift: msg`Inspect before use; trained operator only`,
  sharpMetal: msg`Wear cut-resistant gloves and deburr edges`,
  liveElectrical: msg`Lock out and test before touching`,
  beltsAndFans: msg`Lock out and keep guards in place`,
  hotWork: msg`Get a permit and post a fire watch`,
  refrigerant: msg`Recover it, ventilate and keep ignition sources away`,
  gasOrCo: msg`Test for leaks and monitor the air`,
  cranePick: msg`Follow the lift plan and mark an exclusion zone`,
  manualLifting: msg`Use a cart or lift with two people`,
  overheadWork: msg`Barricade the area below`,
  silica: msg`Use dust extraction and wear a respirator`,
  suspectedAsbestos: msg`Stop work and report it`,
  confinedSpace: msg`Get a permit and test the air before entry`,
  noise: msg`Wear hearing protection`,
  heatOrCold: msg`Take breaks, drink water and use shelter`,
  slipsAndTrips: msg`Keep the work area clean and walkways clear`,
  traffic: msg`Use a spotter and wear hi-vis`,
  workingAlone: msg`Check in at set times`,
});

export interface CommonHazard {
  name: HazardName;
  hazard: BuiltInText;
  control: BuiltInText;
}

export const commonHazards: readonly CommonHazard[] = (
  Object.keys(hazardVocabulary.entries) as HazardName[]
).map(name => ({
  name,
  hazard: hazardVocabulary.entries[name],
  control: controlVocabulary.entries[name],
}));

/** The entry that `text` is, or that it spells in the language of `resolveText`. */
export function findCommonHazard(
  text: FormText,
  resolveText: TextResolver,
): CommonHazard | undefined {
  if (isBuiltInText(text)) {
    return commonHazards.find(({ hazard }) => hazard.key === text.key);
  }
  const normalizedText = foldText(oneLine(text));
  return commonHazards.find(({ hazard }) => foldText(resolveText(hazard)) === normalizedText);
}
