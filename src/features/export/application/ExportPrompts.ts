import type { FormRow } from '../../../domain/entities/FormRow';
import type { SendPrompts } from '../../delivery/application';

/** Why a form, or one of its files, is not in an export. */
export interface ExportProblem {
  row: FormRow;
  error: unknown;
}

/** What an export needs from the user. */
export interface ExportPrompts extends Pick<SendPrompts, 'chooseCompanyLanguage'> {
  /** Once aborted, the export rejects with CancelledError and records nothing. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  showProgress(fraction: number): void;
  /** Resolves whether to export the rest. */
  confirmProblems(problems: ExportProblem[]): Promise<boolean>;
}
