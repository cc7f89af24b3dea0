import { blankCompany } from '../../../domain/entities/Company';
import { formNumber } from '../../../domain/services/numbering';
import {
  findDuplicateNumbers,
  listNumberSeries,
  resolveNumberSeries,
} from '../../../domain/services/numberSeries';
import { getNumberFromPath } from '../domain/backupFormat';
import { listDoubleBillings } from '../domain/billingClashes';
import type { PlannedForm, RestorePlan } from '../domain/RestorePlan';
import type { BackupDeps } from './backupDeps';
import type { BackupReader } from './BackupReader';
import { planForm, type PlanContext } from './planForm';
import { planCompany, planProjects, planSections } from './planSettings';
import type { ProgressListener } from './progress';
import { readLocalRecord } from './readLocalRecord';

/** A phone with a damaged company is asked as a new one is, since its own settings are unreadable. */
async function getIdentityQuestion(
  { reader, company, formStore }: PlanContext,
  isCompanyDamaged: boolean,
): Promise<RestorePlan['identityQuestion']> {
  const { scope, phone } = reader.manifest;
  if (scope === 'setup') {
    const sharesOwnSeries =
      !company.initials && !phone.initials && company.phoneId !== phone.phoneId;
    return !company.phoneId || sharesOwnSeries ? 'join' : null;
  }
  if (company.phoneId) {
    return null;
  }
  const hasNeverHadForms = Object.keys(await formStore.counters()).length === 0;
  return hasNeverHadForms || isCompanyDamaged ? 'joinOrReplace' : null;
}

async function listNextNumbers({ reader, catalog }: PlanContext): Promise<string[]> {
  const { counters, phone } = reader.manifest;
  const company = (await reader.readCompany()) ?? { ...blankCompany, ...phone };
  return catalog.all
    .flatMap(definition => listNumberSeries(definition, company))
    .flatMap(series => {
      const { counterKey, prefix, startingNumber } = resolveNumberSeries(series, company);
      const sequence = Math.max(counters[counterKey] ?? 1, startingNumber);
      return sequence > 1 ? formNumber(prefix, sequence) : [];
    });
}

/** Phones without initials, and clones, have no id of their own, so only their numbers give them away. */
async function findSharedInitials(
  { reader, company, phones }: PlanContext,
  hasDuplicateNumbers: boolean,
): Promise<string | null> {
  const { initials, phoneId } = reader.manifest.phone;
  const knownPhones = (await phones.listKnownPhones()).filter(
    phone => phone.phoneId !== company.phoneId,
  );
  const isShared = [company, ...knownPhones].some(
    phone =>
      phone.initials === initials &&
      (hasDuplicateNumbers || (initials !== '' && phone.phoneId !== phoneId)),
  );
  return isShared ? initials : null;
}

/** A dry run: checks every entry of the backup and compares its records with the device's. */
export async function planRestore(
  deps: BackupDeps,
  reader: BackupReader,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const localCompany = await readLocalRecord(deps.companyStore.get());
  const context: PlanContext = {
    ...deps,
    reader,
    locale: await deps.locales.getScreenLocale(),
    company: localCompany.state === 'readable' ? localCompany.value : blankCompany,
  };
  const companyPlan = await planCompany(context);
  const projectPlan = await planProjects(context);
  const sectionPlan = await planSections(context);
  const partPlans = [companyPlan, projectPlan, sectionPlan];

  const formsById = new Map<string, PlannedForm>();
  const lostNumbers: string[] = [];
  for (const [index, path] of reader.manifest.forms.entries()) {
    const form = await planForm(context, path);
    if (form && !formsById.has(form.id)) {
      formsById.set(form.id, form);
    } else {
      lostNumbers.push(getNumberFromPath(path));
    }
    onProgress((index + 1) / reader.manifest.forms.length);
  }

  const forms = [...formsById.values()];
  const localRows = await deps.formStore.allRows();
  const knownDuplicates = findDuplicateNumbers(localRows);
  const mergedRows = [
    ...localRows.filter(({ id }) => !formsById.has(id)),
    ...forms
      .filter(form => form.outcome !== 'deleted' || form.hasUnseenChanges)
      .map(({ row }) => row),
  ];
  const duplicateNumbers = [...findDuplicateNumbers(mergedRows)].filter(
    number => !knownDuplicates.has(number),
  );
  return {
    ...companyPlan,
    ...projectPlan,
    ...sectionPlan,
    forms,
    conflicts: partPlans.flatMap(plan => plan.conflicts),
    lostRecordNames: [...partPlans.flatMap(plan => plan.lostRecordNames), ...lostNumbers],
    duplicateNumbers: duplicateNumbers.sort(),
    doubleBillings: listDoubleBillings(localRows, mergedRows),
    sharedInitials: await findSharedInitials(
      context,
      duplicateNumbers.length > 0 && localRows.length > 0,
    ),
    hasLocalForms: localRows.length > 0,
    hasLocalProjects: (await deps.projectStore.recentRows()).length > 0,
    identityQuestion: await getIdentityQuestion(context, localCompany.state === 'damaged'),
    nextNumbers: await listNextNumbers(context),
  };
}
