import type { FormSession } from '../../../application/sessions/FormSession';
import type { OpenedForm } from '../../../domain/OpenedForm';

/** The form that the pad signs, or two crew forms that it signs together. */
export type PadSessions = readonly [FormSession] | readonly [FormSession, FormSession];

export const readPadForms = (sessions: PadSessions): OpenedForm[] =>
  sessions.map(session => session.getState());
