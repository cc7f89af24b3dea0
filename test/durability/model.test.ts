import assert from 'node:assert';
import fc from 'fast-check';
import equal from 'fast-deep-equal';
import { readVerifiedState } from './support/invariants';
import { advanceDays, launchApp } from './support/launchApp';
import { commands, toModelForm } from './support/modelCommands';
import { runOperation } from './support/operations';

const stepCount = Number(process.env.MODEL_STEPS ?? 1000);
const seed = Number(process.env.MODEL_SEED ?? 1);
const stepsPerSequence = 200;
const timeoutMs = 60_000 + stepCount * 100;

const commandWeights = {
  create: 4,
  edit: 6,
  sign: 6,
  addPhoto: 4,
  removePhotos: 1,
  send: 4,
  move: 2,
  delete: 5,
  backUp: 1,
  restore: 1,
  cleanUp: 3,
};

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    ...Object.entries(commandWeights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  choice: fc.nat(),
  fault: fc.option(
    fc.record({
      mode: fc.constantFrom('powerCut', 'retry', 'cancel'),
      // Most operations make few writes, but a send or a restore makes dozens.
      writeIndex: fc.oneof(fc.constant(0), fc.nat(4), fc.nat(60)),
    }),
    { nil: undefined, freq: 2 },
  ),
  restartsAfterwards: fc.nat(9).map(value => value === 0),
});

/** Plans the step's command, or a create if there is no form for it, or else an edit. */
function planStep(model, { commandName, choice }, time) {
  const input = { time, pick: items => items[choice % items.length] };
  return (
    commands[commandName](model, input) ??
    commands.create(model, input) ??
    commands.edit(model, input)
  );
}

/** Compares the stored `forms` with the plan. A form may be unchanged only if the step failed. */
function assertMatchesPlan(model, plan, forms, isAcknowledged) {
  const storedForms = Object.fromEntries(forms.map(form => [form.number, form]));
  const expectedForms = { ...model.forms, ...plan.changedForms };
  for (const number of Object.keys({ ...expectedForms, ...storedForms })) {
    const actual = storedForms[number] && toModelForm(storedForms[number]);
    if (isAcknowledged || !equal(actual, model.forms[number])) {
      assert.deepEqual({ number, form: actual }, { number, form: expectedForms[number] });
      const supersededTime = plan.supersededTimes?.[number];
      assert.ok(
        !supersededTime ||
          storedForms[number].otherVersions.some(
            version => Date.parse(version.updatedAt) === supersededTime,
          ),
        `The superseded version of number=${number} is not in its history`,
      );
    }
  }
}

function updateModel(model, forms) {
  model.forms = Object.fromEntries(forms.map(form => [form.number, toModelForm(form)]));
  for (const { number, id } of forms) {
    model.formIds[number] ??= id;
    assert.equal(id, model.formIds[number], `number=${number} was issued twice`);
  }
}

async function runSequence(steps, totals) {
  let app = launchApp();
  const { phone, actions } = app;
  const projectIds = [(await actions.addProject()).id, (await actions.addProject()).id];
  // `formIds` holds every number ever issued, including those of deleted forms.
  const model = { projectIds, forms: {}, formIds: {}, backups: [] };

  for (const [stepIndex, step] of steps.entries()) {
    try {
      advanceDays(phone, 1);
      const plan = planStep(model, step, phone.time.getTime());
      const { isAcknowledged, failedWrite } = await runOperation(app, plan.operation, step.fault);
      const outcome = failedWrite ? step.fault.mode : 'noFault';
      totals[outcome]++;
      if (outcome === 'powerCut' || step.restartsAfterwards) {
        app = launchApp(phone);
        totals.restarts++;
      }
      const { forms } = await readVerifiedState(app);
      assertMatchesPlan(model, plan, forms, isAcknowledged);
      updateModel(model, forms);
    } catch (error) {
      throw new Error(`stepIndex=${stepIndex} step=${JSON.stringify(step)}: ${error.stack}`);
    }
  }
}

test(
  `${stepCount} random steps with faults and restarts match the model`,
  async () => {
    const totals = { noFault: 0, powerCut: 0, retry: 0, cancel: 0, restarts: 0 };
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: stepsPerSequence,
      maxLength: stepsPerSequence,
    });

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, steps => runSequence(steps, totals)),
      {
        seed,
        numRuns: Math.ceil(stepCount / stepsPerSequence),
        unbiased: true,
        endOnFailure: true,
      },
    );

    expect(Object.values(totals)).not.toContain(0);
    if (process.env.MODEL_STEPS) {
      console.info(totals);
    }
  },
  timeoutMs,
);
