import type { BaseLanguage } from '../locale';
import type { OpenedForm } from '../OpenedForm';

export type LanguageSources = Pick<OpenedForm, 'form' | 'project' | 'company'>;

/** The form's language, else its project's, else the company's. `null` if none was chosen. */
export const findChosenLanguage = ({
  form,
  project,
  company,
}: LanguageSources): BaseLanguage | null => form.language ?? project.language ?? company.language;

/** The language of a form's PDF and e-mail. Screens in another language ask before the first PDF. */
export const getDocumentLanguage = (sources: LanguageSources): BaseLanguage =>
  findChosenLanguage(sources) ?? 'en';
