import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { useAttempt, useFormPrompts } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { normalizeName } from '../../../domain/services/signing';
import { useLocale, useService } from '../../../hooks';
import { changeMorningCrewToken } from '../application/ChangeMorningCrewUseCase';
import { buildRoster, type RosterEntry } from '../domain/roster';
import { findLastCompany } from '../domain/talkOptions';
import type { LoadedMorning } from './useStartDayScreen';

export interface MorningCrewModel {
  roster: RosterEntry[];
  toggleEntry(entry: RosterEntry): void;
  newName: string;
  setNewName(name: string): void;
  isNewNameListed: boolean;
  /** Does nothing for a blank name or one that is listed. */
  addNewName(): Promise<void>;
}

export function useMorningCrew(morning: LoadedMorning, forms: OpenedForm[]): MorningCrewModel {
  const { t } = useLocale();
  const changeCrew = useService(changeMorningCrewToken);
  const prompts = useFormPrompts();
  const { attempt } = useAttempt();
  const [newName, setNewName] = useState('');
  const roster = buildRoster(forms, morning.history.recentPeople);
  const failureTitle = t(msg`Could not make that change`);

  const countListed = (name: string): number =>
    roster.filter(entry => entry.person && normalizeName(entry.name) === normalizeName(name))
      .length;
  const addPerson = (name: string): Promise<boolean | undefined> => {
    const company = findLastCompany(morning.history.meetings, name);
    return attempt(failureTitle, () =>
      changeCrew.addPerson(morning, { name, company, namesakeCount: countListed(name) }, prompts),
    );
  };
  const isNewNameListed = countListed(newName) > 0;

  return {
    roster,
    toggleEntry: ({ name, person }) =>
      person
        ? attempt(failureTitle, () => changeCrew.removePerson(morning, person, prompts))
        : addPerson(name),
    newName,
    setNewName,
    isNewNameListed,
    addNewName: async () => {
      if (normalizeName(newName) && !isNewNameListed && (await addPerson(newName))) {
        setNewName('');
      }
    },
  };
}
