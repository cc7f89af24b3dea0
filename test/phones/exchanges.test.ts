import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { confirmRestore } from '../backupActions';
import { createCompanyPhones } from './support/createCompanyPhones';
import {
  assertEvidenceKept,
  countTypedTexts,
  listPhoneEvidence,
  listStagedEvidence,
  readStoredForms,
} from './support/evidence';
import { assertFormRules, assertMergeIsCommutative, omitDerivedFields } from './support/formRules';

const exchangeCount = Number(process.env.EXCHANGES ?? 500);
const seed = Number(process.env.EXCHANGE_SEED ?? 1);
const exchangesPerRun = 25;
const maxExtraRunCount = 100;
/** Few forms, so that phones often change the same one. */
const maxFormCount = 4;

/**
 * Each file exports `operations`, and optionally their `weights` and a `readSharedState(device)` that
 * must end equal on all phones. An operation resolves `false` if it does not apply.
 */
const modules = readdirSync(join(__dirname, 'operations'))
  .sort()
  .map(name => require(`./operations/${name}`));
const operations = Object.assign({}, ...modules.map(module => module.operations));
const weights = Object.assign({}, ...modules.map(module => module.weights));
const operationNames = Object.keys(operations).flatMap(name =>
  Array(weights[name] ?? 1).fill(name),
);

function createContext(run, device) {
  const { pick } = run;
  const forms = readStoredForms(device.phone);
  const pickProjectId = async () => pick(await device.projectStore.allRows()).id;
  return {
    device,
    forms,
    pick,
    pickProjectId,
    /** A unique text that no restore may lose. */
    createText: () => `Text${run.textCount++}`,
    startForm: async (type, data) =>
      forms.length < maxFormCount && device.start(type, data, await pickProjectId()),
  };
}

const listUncoveredNames = totals => Object.keys(totals).filter(name => totals[name] === 0);

/** An operation that has never run goes first, so that a rare precondition is not wasted. */
async function applyRandomOperation(run, totals) {
  const device = run.pick(run.devices);
  const context = createContext(run, device);
  const countsBefore = countTypedTexts(device.phone);
  const uncoveredNames = listUncoveredNames(totals).filter(each => each in operations);
  let name;
  do {
    name = uncoveredNames.pop() ?? run.pick(operationNames);
  } while ((await operations[name](context)) === false);
  totals[name]++;
  const countsAfter = countTypedTexts(device.phone);
  for (const [text, count] of name === 'deleteForm' ? [] : countsBefore) {
    if ((countsAfter.get(text) ?? 0) < count) {
      run.replacedTexts.add(text);
    }
  }
  await assertFormRules(device, run);
}

async function restoreAndVerify(run, device, zip) {
  const { phone } = device;
  const staged = await device.inspectBackup(zip);
  const expectedEvidence = [...listPhoneEvidence(phone), ...listStagedEvidence(phone, staged)];
  const incomingConflictIds = new Set();
  for (const { id, localText, incomingText } of staged.plan.conflicts) {
    const isIncomingChosen = run.pick([true, false]);
    (isIncomingChosen ? localText : incomingText)
      .match(/Text\d+/g)
      ?.forEach(text => run.replacedTexts.add(text));
    if (isIncomingChosen) {
      incomingConflictIds.add(id);
    }
  }
  await confirmRestore(device.services, staged, { incomingConflictIds });
  assertEvidenceKept(phone, expectedEvidence, run.replacedTexts);
  await assertFormRules(device, run);
  return staged.plan;
}

async function assertRestoreChangesNothing(device, zip) {
  const readStorage = () => [[...device.phone.values], [...device.phone.stored.keys()]];
  const expectedStorage = readStorage();
  await device.restoreBackup(zip);
  expect(readStorage()).toEqual(expectedStorage);
}

/** One phone restores a new backup of another, or any earlier backup. */
async function exchangeBackup(run, totals) {
  const { pick, devices, zips } = run;
  const source = pick(devices);
  const target = pick(devices.filter(device => device !== source));
  const scope = pick([
    'everything',
    'newWork',
    'newWork',
    'project',
    ...(zips.length > 0 ? ['earlier'] : []),
  ]);
  const projectId = pick(await source.projectStore.allRows()).id;
  const zip = scope === 'earlier' ? pick(zips) : await source.createBackup({ scope, projectId });
  zips.push(zip);
  const hasExtraChecks = pick([true, false, false]);
  if (hasExtraChecks) {
    await assertMergeIsCommutative(source, target);
  }
  const plan = await restoreAndVerify(run, target, zip);
  if (hasExtraChecks) {
    await assertRestoreChangesNothing(target, zip);
  }
  totals.exchanges++;
  totals.formConflicts += plan.forms.filter(form => form.conflictText).length;
  totals.fieldConflicts += plan.conflicts.length;
}

async function readSharedState(device) {
  const { name, phone, footer, versionVector } = await device.companyStore.get();
  const projectIds = (await device.projectStore.allRows()).map(({ id }) => id).sort();
  return {
    forms: readStoredForms(device.phone).map(omitDerivedFields),
    company: { name, phone, footer, versionVector },
    projects: await Promise.all(projectIds.map(id => device.projectStore.get(id))),
    features: await Promise.all(modules.map(module => module.readSharedState?.(device))),
  };
}

/** The owner gathers both crews' backups, and they restore the owner's. */
async function exchangeEverything(run) {
  const [owner, ...crews] = run.devices;
  for (const crew of crews) {
    await restoreAndVerify(run, owner, await crew.createBackup());
  }
  const zip = await owner.createBackup();
  for (const crew of crews) {
    await restoreAndVerify(run, crew, zip);
  }
}

async function assertConvergence(run) {
  // A phone passes on what it knows of a form that it deleted only once it has the form back.
  await exchangeEverything(run);
  await exchangeEverything(run);
  const [ownerState, ...crewStates] = await Promise.all(run.devices.map(readSharedState));
  expect(crewStates).toEqual([ownerState, ownerState]);
}

async function runExchanges(choices, totals) {
  const run = {
    devices: await createCompanyPhones(),
    pick: items => items[choices.next().value % items.length],
    zips: [],
    textCount: 0,
    replacedTexts: new Set(),
    checkedTexts: new Set(),
    formIdsByNumber: {},
    signedContents: new Map(),
  };
  for (let index = 0; index < exchangesPerRun; index++) {
    for (let count = run.pick([0, 1, 2, 3, 4]); count > 0; count--) {
      await applyRandomOperation(run, totals);
    }
    await exchangeBackup(run, totals);
  }
  await assertConvergence(run);
}

test(
  `three phones with wrong clocks lose nothing in ${exchangeCount} exchanges, and converge`,
  async () => {
    const totalNames = [...Object.keys(operations), 'exchanges', 'formConflicts', 'fieldConflicts'];
    const totals = Object.fromEntries(totalNames.map(name => [name, 0]));
    const checkRuns = (runSeed, numRuns) =>
      fc.assert(
        fc.asyncProperty(fc.infiniteStream(fc.nat(), { noHistory: true }), choices =>
          runExchanges(choices, totals),
        ),
        { seed: runSeed, numRuns, unbiased: true, endOnFailure: true, includeErrorInReport: true },
      );

    await checkRuns(seed, Math.ceil(exchangeCount / exchangesPerRun));
    // Coverage must not depend on `seed`, so more runs follow until it is complete.
    for (
      let index = 1;
      index <= maxExtraRunCount && listUncoveredNames(totals).length > 0;
      index++
    ) {
      await checkRuns(seed + index, 1);
    }

    expect(listUncoveredNames(totals)).toEqual([]);
    if (process.env.EXCHANGES) {
      console.info(totals);
    }
  },
  60_000 + exchangeCount * 500,
);
