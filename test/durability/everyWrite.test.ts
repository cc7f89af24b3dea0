import { cleanUpFilesToken } from '../../src/application/maintenanceTokens';
import { listReferencedFiles, readVerifiedState } from './support/invariants';
import { advanceDays, clonePhone, launchApp } from './support/launchApp';
import { runOperation } from './support/operations';
import { createScenario, scenarioNames } from './support/scenarios';

/** Omits the count of saves, and what an interrupted send stores. The model test checks pending copies. */
const omitIntermediateState = form => ({
  ...form,
  versionVector: undefined,
  changeStamps: undefined,
  acceptedReview: undefined,
  updatedAt: undefined,
  sentCopies: form.sentCopies
    .map(copy => ({ ...copy, attempts: copy.attempts.filter(({ state }) => state !== 'pending') }))
    .filter(copy => copy.attempts.length > 0),
});

/**
 * Restarts `phone`, checks the invariants, and returns its records by name. Generated ids differ
 * between runs, so they are masked.
 */
async function readSnapshot(phone) {
  const app = launchApp(phone);
  const { forms, company, counters } = await readVerifiedState(app);
  const projects = await app.projectStore.allRows();
  const getProjectName = form => projects.find(({ id }) => id === form.projectId).name;
  const records = {
    company,
    counters,
    ...Object.fromEntries(
      forms.map(form => [
        form.number,
        { ...omitIntermediateState(form), projectName: getProjectName(form) },
      ]),
    ),
  };
  return JSON.parse(JSON.stringify(records).replace(/id-\d+|[\da-f-]{36}/g, 'id'));
}

describe.each(scenarioNames)('%s', name => {
  let initialPhone, operation, snapshotBefore, snapshotAfter;

  beforeAll(async () => {
    ({ initialPhone, operation } = await createScenario(name));
    // A store's first clean-up retains every file that it finds.
    await launchApp(initialPhone).services(cleanUpFilesToken).execute();
    advanceDays(initialPhone, 1);
    snapshotBefore = await readSnapshot(initialPhone);
    const phone = clonePhone(initialPhone);
    await runOperation(launchApp(phone), operation);
    snapshotAfter = await readSnapshot(phone);
    expect(snapshotAfter).not.toEqual(snapshotBefore);
  });

  /** Runs the operation once for each of its writes, on a copy of the phone, failing that write. */
  async function forEachFailedWrite(mode, verifyResult) {
    for (let writeIndex = 0; ; writeIndex++) {
      const phone = clonePhone(initialPhone);
      const result = await runOperation(launchApp(phone), operation, { mode, writeIndex });
      if (!result.failedWrite) {
        expect(writeIndex).toBeGreaterThan(0);
        return;
      }
      await verifyResult(phone, result).catch(error => {
        throw new Error(`writeIndex=${writeIndex} (${result.failedWrite}): ${error.stack}`);
      });
    }
  }

  test('after a power cut at any write, each record is whole and no acknowledged save is lost', () =>
    forEachFailedWrite('powerCut', async (phone, { isAcknowledged }) => {
      const snapshot = await readSnapshot(phone);
      const allowedSnapshots = isAcknowledged ? [snapshotAfter] : [snapshotBefore, snapshotAfter];
      for (const key of Object.keys({ ...snapshotBefore, ...snapshotAfter, ...snapshot })) {
        expect(allowedSnapshots.map(allowed => allowed[key])).toContainEqual(snapshot[key]);
      }
    }));

  test('after a power cut at any write, the operation can be repeated', () =>
    forEachFailedWrite('powerCut', async (phone, { isAcknowledged }) => {
      if (!isAcknowledged) {
        await runOperation(launchApp(phone), operation);
      }
      expect(await readSnapshot(phone)).toEqual(snapshotAfter);
    }));

  test('after a power cut at any write, the clean-up leaves exactly the referenced files', () =>
    forEachFailedWrite('powerCut', async phone => {
      await launchApp(phone).services(cleanUpFilesToken).execute();
      advanceDays(phone, 1);
      const app = launchApp(phone);
      await app.services(cleanUpFilesToken).execute();
      const expectedPaths = listReferencedFiles(app, await readVerifiedState(app));
      expect([...phone.stored.keys()].sort()).toEqual(expectedPaths.sort());
    }));

  test('after a failure of any write, Retry gives the result of an undisturbed run', () =>
    forEachFailedWrite('retry', async phone => {
      expect(await readSnapshot(phone)).toEqual(snapshotAfter);
    }));
});
