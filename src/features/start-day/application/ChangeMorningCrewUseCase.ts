import type { Core } from '../../../application/Core';
import { requestJointChange } from '../../../application/requestJointChange';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ChangePrompts, FormSession } from '../../../application/sessions/FormSession';
import { appendMember, changeCrew } from '../../../domain/commands/crewCommands';
import type { FormCommand } from '../../../domain/commands/FormCommand';
import { normalizeName } from '../../../domain/services/signing';
import { oneLine } from '../../../domain/services/text';
import type { ListedPerson } from '../../signatures/domain';

export interface MorningSessions {
  assessment: FormSession;
  meeting: FormSession;
}

interface NewPerson {
  name: string;
  /** Printed on the meeting only. */
  company: string;
  /** How many listed people have this name already. */
  namesakeCount: number;
}

/** Keeps the assessment's workers and the meeting's attendees the same people. */
export class ChangeMorningCrewUseCase {
  constructor(private readonly deps: Pick<Core, 'newId'>) {}

  /** A form that has more namesakes than `person` expects is left alone, so a double tap adds one. */
  addPerson(
    { assessment, meeting }: MorningSessions,
    person: NewPerson,
    prompts: ChangePrompts,
  ): Promise<boolean> {
    const name = oneLine(person.name);
    const createCommand = (company: string): FormCommand =>
      changeCrew(crew =>
        crew.filter(member => normalizeName(member.name) === normalizeName(name)).length >
        person.namesakeCount
          ? crew
          : appendMember(crew, { signatureId: this.deps.newId(), name, company }),
      );
    return requestJointChange(
      [
        { session: assessment, command: createCommand('') },
        { session: meeting, command: createCommand(person.company) },
      ],
      prompts,
    );
  }

  /** Asks first if the person has signed either form. */
  removePerson(
    { assessment, meeting }: MorningSessions,
    { rowIds }: ListedPerson,
    prompts: ChangePrompts,
  ): Promise<boolean> {
    const changes = [assessment, meeting].flatMap(session => {
      const rowId = rowIds[session.getState().form.id];
      const command = changeCrew(crew => crew.filter(({ signatureId }) => signatureId !== rowId));
      return rowId ? { session, command } : [];
    });
    return requestJointChange(changes, prompts);
  }
}

export const changeMorningCrewToken = createServiceToken(
  'changeMorningCrew',
  core => new ChangeMorningCrewUseCase(core),
);
