import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { CrewMember } from '../../../domain/entities/Signature';
import { ignoreDomainError } from '../../../domain/errors';
import { createTextResolver } from '../../../domain/services/builtInText';
import { findMemberSignature } from '../../../domain/services/signing';
import {
  findCommonHazard,
  listAssessments,
  toolboxDefinition,
  type HazardData,
  type ToolboxData,
} from '../../form-types/domain';
import { excludeListedMembers } from '../../signatures/domain';
import type { PastMeeting } from '../domain/talkOptions';

/** These bound the records read, however many forms there are. */
const maxMeetingCount = 30;
const maxAssessmentCount = 6;

/** What earlier mornings say about talks and people. */
export class MorningHistory {
  constructor(private readonly deps: Pick<Core, 'formStore' | 'locales'>) {}

  /** Newest first, on every project, since a crew moves between them. */
  async listPastMeetings(excludedId?: string): Promise<PastMeeting[]> {
    const rows = (await this.deps.formStore.allRows())
      .filter(row => row.type === toolboxDefinition.type && row.id !== excludedId)
      .filter(row => row.status !== 'draft' && !row.isVoid);
    const { language } = await this.deps.locales.getScreenLocale();
    const resolveText = createTextResolver(toolboxDefinition, language);
    const forms = await this.readForms<ToolboxData>(rows.slice(0, maxMeetingCount));
    return forms.map(form => ({
      date: form.date,
      hazardName: findCommonHazard(form.data.topic, resolveText)?.name,
      attendees: form.data.attendees.filter(
        member => form.signatures.length === 0 || findMemberSignature(form, member, undefined),
      ),
    }));
  }

  /** Everyone on the project's last few assessments, once each. */
  async listRecentPeople(projectId: string): Promise<CrewMember[]> {
    const rows = (await this.deps.formStore.allRows()).filter(row => row.projectId === projectId);
    const forms = await this.readForms<HazardData>(
      listAssessments(rows).slice(0, maxAssessmentCount),
    );
    const people: CrewMember[] = [];
    for (const { data } of forms) {
      const namedWorkers = data.workers.filter(({ name }) => name.trim());
      people.push(
        ...excludeListedMembers(
          namedWorkers,
          people.map(({ name }) => name),
        ),
      );
    }
    return people;
  }

  /** A damaged record is left out, so that it cannot stop a crew from starting work. */
  private async readForms<Data>(rows: FormRow[]): Promise<FieldForm<Data>[]> {
    const results = await Promise.all(
      rows.map(({ id }) => this.deps.formStore.get(id).catch(ignoreDomainError)),
    );
    return results.filter(form => form !== undefined) as FieldForm<Data>[];
  }
}

export const morningHistoryToken = createServiceToken(
  'morningHistory',
  core => new MorningHistory(core),
);
