import type { BuiltInText } from '../../../domain/entities/FormText';
import type { CrewMember } from '../../../domain/entities/Signature';
import type { TextResolver } from '../../../domain/services/builtInText';
import { normalizeName } from '../../../domain/services/signing';
import {
  commonHazards,
  findCommonHazard,
  listAllHazards,
  risksDescending,
  type HazardData,
  type HazardName,
} from '../../form-types/domain';

/** A meeting that was signed or sent. */
export interface PastMeeting {
  date: string;
  /** `undefined` for a topic that is not a built-in hazard. */
  hazardName: HazardName | undefined;
  /** Those who signed, or everyone listed if nobody did. */
  attendees: CrewMember[];
}

export interface TalkOption {
  name: HazardName;
  topic: BuiltInText;
  isOnAssessment: boolean;
  /** The date of the last such talk that at least half of the crew attended. */
  lastDate: string | undefined;
}

/** They apply on any site, so they lead the talks that are not on the assessment. */
const generalHazardNames: HazardName[] = [
  'slipsAndTrips',
  'manualLifting',
  'ladder',
  'sharpMetal',
  'noise',
  'heatOrCold',
];

/** Highest risk first, and unrated last. */
function listAssessedNames(assessment: HazardData, resolveText: TextResolver): HazardName[] {
  const hazards = listAllHazards(assessment);
  return [...risksDescending, null]
    .flatMap(risk => hazards.filter(row => row.risk === risk))
    .flatMap(({ hazard }) => findCommonHazard(hazard, resolveText)?.name ?? []);
}

function selectCrewMeetings(meetings: PastMeeting[], crew: CrewMember[]): PastMeeting[] {
  const crewKeys = crew.map(({ name }) => normalizeName(name)).filter(Boolean);
  return meetings.filter(({ attendees }) => {
    const attendeeKeys = new Set(attendees.map(({ name }) => normalizeName(name)));
    return crewKeys.filter(key => attendeeKeys.has(key)).length * 2 >= crewKeys.length;
  });
}

/**
 * Every talk, best first: those on the assessment's hazards, then general ones, then the rest. Each
 * group starts with the talk that the crew had longest ago. `meetings` are newest first.
 */
export function rankTalks(
  assessment: HazardData,
  meetings: PastMeeting[],
  resolveText: TextResolver,
): TalkOption[] {
  const crewMeetings = selectCrewMeetings(meetings, assessment.workers);
  const countMeetingsSince = (name: HazardName): number => {
    const index = crewMeetings.findIndex(({ hazardName }) => hazardName === name);
    return index < 0 ? crewMeetings.length : index;
  };
  const assessedNames = listAssessedNames(assessment, resolveText);
  const rankedNames = [
    assessedNames,
    generalHazardNames,
    commonHazards.map(({ name }) => name),
  ].flatMap(names =>
    [...names].sort((first, second) => countMeetingsSince(second) - countMeetingsSince(first)),
  );
  return commonHazards
    .map(({ name, hazard }) => ({
      name,
      topic: hazard,
      isOnAssessment: assessedNames.includes(name),
      lastDate: crewMeetings[countMeetingsSince(name)]?.date,
    }))
    .sort((first, second) => rankedNames.indexOf(first.name) - rankedNames.indexOf(second.name));
}

/** The company that `name` was listed with at their last meeting. */
export function findLastCompany(meetings: PastMeeting[], name: string): string {
  const nameKey = normalizeName(name);
  return (
    meetings
      .flatMap(({ attendees }) => attendees)
      .find(attendee => normalizeName(attendee.name) === nameKey)?.company ?? ''
  );
}
