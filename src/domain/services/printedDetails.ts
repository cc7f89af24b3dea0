import equal from 'fast-deep-equal';
import { letterheadOf, type Letterhead } from '../entities/Company';
import type { FieldForm, PrintedDetails } from '../entities/FieldForm';
import { resolveContact } from '../entities/JobProject';
import type { OpenedForm } from '../OpenedForm';

type DetailSources = Pick<OpenedForm, 'form' | 'company' | 'project'>;

function getLetterhead({ form: { frozen }, company }: DetailSources): Letterhead {
  if (!frozen) {
    return { ...letterheadOf(company), currency: company.fallbackCurrency };
  }
  return (frozen.isLetterheadProvisional && company.firstLetterhead) || frozen.letterhead;
}

/** The frozen details of a signed or sent form, or else the current ones. */
export function getPrintedDetails(sources: DetailSources): PrintedDetails {
  const { form, project } = sources;
  const { name, jobNumber, siteAddress } = form.frozen?.project ?? project;
  const letterhead = getLetterhead(sources);
  return {
    letterhead: { ...letterhead, currency: form.currency ?? letterhead.currency },
    project: { name, jobNumber, siteAddress },
    to: form.frozen?.to ?? resolveContact(form.to, project),
  };
}

/** A contact's id and address are not printed. */
export const getPrintedTo = ({ to }: PrintedDetails): { name: string; role: string } | null =>
  to && { name: to.name, role: to.role };

export function freezeDetails(
  sources: DetailSources,
  status: 'signed' | 'sent',
): FieldForm['frozen'] {
  const details = getPrintedDetails(sources);
  return { ...details, isLetterheadProvisional: status === 'signed' && !details.letterhead.name };
}

export const thawDetails = <Sources extends DetailSources>(sources: Sources): Sources => ({
  ...sources,
  form: { ...sources.form, frozen: null },
});

/** Whether a frozen form prints company or project details that have changed since. */
export function hasOutdatedDetails(sources: DetailSources): boolean {
  const [printed, current] = [sources, thawDetails(sources)]
    .map(getPrintedDetails)
    .map(details => ({ ...details, to: getPrintedTo(details) }));
  return !equal(printed, current);
}

/** The name that a frozen form prints, if its project now has another, as after a move. */
export const getOutdatedProjectName = ({ form, project }: DetailSources): string | undefined =>
  form.frozen?.project.name === project.name ? undefined : form.frozen?.project.name;
