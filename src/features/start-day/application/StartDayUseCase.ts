import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { TurnQueue } from '../../../application/TurnQueue';
import { DomainError } from '../../../domain/errors';
import { createTextResolver } from '../../../domain/services/builtInText';
import { dayOf } from '../../../domain/services/calendar';
import {
  talkVocabulary,
  toolboxDefinition,
  type HazardData,
  type ToolboxData,
} from '../../form-types/domain';
import {
  copyFormToken,
  startFormToken,
  type CopyFormUseCase,
  type StartFormUseCase,
} from '../../forms/application';
import { findMorningRows, type MorningFormIds } from '../domain/morningRows';
import { findLastCompany, rankTalks } from '../domain/talkOptions';
import { morningHistoryToken, type MorningHistory } from './MorningHistory';

/** Gives a project today's hazard assessment and tool box meeting. */
export class StartDayUseCase {
  private readonly queue = new TurnQueue();

  constructor(
    private readonly deps: Pick<
      Core,
      'formStore' | 'companyStore' | 'sessions' | 'locales' | 'now' | 'newId'
    >,
    private readonly copyForm: CopyFormUseCase,
    private readonly startForm: StartFormUseCase,
    private readonly history: MorningHistory,
  ) {}

  /** Makes only what today lacks, so a second call resumes, as after a kill between the two forms. */
  execute(projectId: string): Promise<MorningFormIds> {
    const { formStore, companyStore, sessions, now } = this.deps;
    return this.queue.run(async () => {
      await sessions.saveChanges();
      const query = { today: dayOf(now()), company: await companyStore.get() };
      const rows = findMorningRows(await formStore.allRows(), projectId, query);
      if (!rows) {
        throw new DomainError(msg`This project has no earlier Hazard Assessment to repeat.`);
      }
      const { id: assessmentId } =
        rows.assessment ?? (await this.copyForm.duplicateForm(rows.source.id));
      return {
        assessmentId,
        meetingId: rows.meeting?.id ?? (await this.createMeeting(assessmentId)),
      };
    });
  }

  private async createMeeting(assessmentId: string): Promise<string> {
    const { sessions, locales, newId } = this.deps;
    const { form, definition, company } = await sessions.readForm(assessmentId);
    const assessment = form.data as HazardData;
    const meetings = await this.history.listPastMeetings();
    const { language } = await locales.getScreenLocale();
    const [talk] = rankTalks(assessment, meetings, createTextResolver(definition, language));
    const data: ToolboxData = {
      ...toolboxDefinition.blank(company),
      ...(talk && { topic: talk.topic, notes: talkVocabulary.entries[talk.name] }),
      attendees: assessment.workers
        .filter(({ name }) => name.trim())
        .map(({ name }) => ({
          signatureId: newId(),
          name,
          company: findLastCompany(meetings, name),
        })),
    };
    const meeting = await this.startForm.execute({
      type: toolboxDefinition.type,
      projectId: form.projectId,
      from: form.from,
      language: form.language,
      data,
    });
    return meeting.id;
  }
}

export const startDayToken = createServiceToken(
  'startDay',
  (core, resolve) =>
    new StartDayUseCase(
      core,
      resolve(copyFormToken),
      resolve(startFormToken),
      resolve(morningHistoryToken),
    ),
);
