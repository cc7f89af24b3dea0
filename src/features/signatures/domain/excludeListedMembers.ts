import type { CrewMember } from '../../../domain/entities/Signature';
import { normalizeName } from '../../../domain/services/signing';

/**
 * Returns the `candidates` that are not in `listedNames`, ignoring case, accents and spacing.
 * Each listed name excludes one candidate, since two people may have the same name.
 */
export function excludeListedMembers(
  candidates: CrewMember[],
  listedNames: string[],
): CrewMember[] {
  const remaining = candidates.map(member => ({ member, key: normalizeName(member.name) }));
  for (const listedKey of listedNames.map(normalizeName)) {
    const index = remaining.findIndex(({ key }) => key === listedKey);
    if (index >= 0) {
      remaining.splice(index, 1);
    }
  }
  return remaining.map(({ member }) => member);
}
