import fc from 'fast-check';
import { acceptingPrompts } from '../../dev/standIns/acceptingPrompts';
import { testLocale } from '../standIns/testLocale';
import { addendumCommands } from './model/addendumCommands';
import { deliveryCommands } from './model/deliveryCommands';
import { editCommands } from './model/editCommands';
import { createPdfReader } from './model/printout';
import { officeEmail } from './model/recordRules';
import { createContact, storeCommands } from './model/storeCommands';
import { verifyStep } from './model/verifyStep';
import { advanceDays, launchApp } from './support/launchApp';
import { runOperation } from './support/operations';

const stepCount = Number(process.env.MODEL_STEPS ?? 2000);
const seed = Number(process.env.MODEL_SEED ?? 1);
const stepsPerSequence = 200;
const timeoutMs = 60_000 + stepCount * 100;

/** Each command returns its operation and the states that it expects, or `undefined` if it does not apply. */
const commands = { ...editCommands, ...addendumCommands, ...deliveryCommands, ...storeCommands };

/** Any other command has a weight of 1. */
const commandWeights = {
  create: 2,
  delete: 2,
  edit: 3,
  sign: 5,
  send: 2,
  share: 2,
  restoreVersion: 3,
  removeSignature: 2,
  addAddendum: 3,
  signAddendum: 5,
  editAddendum: 2,
  answer: 2,
  addPhoto: 2,
  removePhotos: 2,
};

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    ...Object.keys(commands).map(name => ({
      arbitrary: fc.constant(name),
      weight: commandWeights[name] ?? 1,
    })),
  ),
  choice: fc.nat(),
  fault: fc.option(
    fc.record({
      mode: fc.constantFrom('powerCut', 'retry', 'cancel'),
      // Most operations make few writes, but a send or a restore makes dozens.
      writeIndex: fc.oneof(fc.constant(0), fc.nat(4), fc.nat(15), fc.nat(60)),
    }),
    { nil: undefined, freq: 2 },
  ),
  restartsAfterwards: fc.nat(9).map(value => value === 0),
});

/** Returns a function that selects an item of a list. Each call consumes other digits of `choice`. */
function createPicker(choice) {
  let remainder = choice;
  return items => {
    const item = items[remainder % items.length];
    remainder = Math.floor(remainder / Math.max(items.length, 1));
    return item;
  };
}

/** Plans the step's command, or a create if there is no form for it, or else a signature. */
function planStep(model, { commandName, choice }, stepIndex) {
  const planCommand = name => {
    const plan = commands[name](model, { stepIndex, pick: createPicker(choice) });
    return plan && { ...plan, name };
  };
  return planCommand(commandName) ?? planCommand('create') ?? planCommand('sign');
}

async function createModel({ phone, actions }) {
  await actions.saveCompany({ officeEmail });
  const projects = {};
  // These indexes exceed every step index, which later names are made from.
  for (const index of [1000, 2000]) {
    const contacts = [index, index + 1, index + 2].map(createContact);
    const project = await actions.addProject({
      name: `Project${index}`,
      jobNumber: `Job${index}`,
      contacts,
    });
    projects[project.id] = project;
  }
  return {
    projects,
    companyName: '',
    forms: {},
    /** Every number ever issued, including those of deleted forms. */
    formIds: {},
    backups: [],
    seenPrintouts: new Map(),
    readPdfPrintout: createPdfReader(phone),
  };
}

/** Runs `plan` for a user who accepts every question, and adds what those questions named to the result. */
async function runPlan(app, plan, fault) {
  const askedPaths = [];
  const warnings = [];
  const prompts = {
    ...acceptingPrompts,
    async confirmLoss(_form, loss) {
      askedPaths.push(...loss.signatures.map(({ imageUri }) => imageUri));
      return true;
    },
    async confirmReview(_form, items) {
      warnings.push(...items.map(({ message }) => testLocale.t(message)));
      return true;
    },
  };
  const result = await runOperation({ ...app, prompts }, plan.operation, fault);
  return { ...result, askedPaths, warnings };
}

async function runSequence(steps, totals) {
  let app = launchApp();
  const model = await createModel(app);

  for (const [stepIndex, step] of steps.entries()) {
    try {
      advanceDays(app.phone, 1);
      const plan = planStep(model, step, stepIndex);
      const result = await runPlan(app, plan, step.fault);
      const outcome = result.failedWrite ? step.fault.mode : 'noFault';
      totals[plan.name]++;
      totals[outcome]++;
      if (outcome === 'powerCut' || plan.deliveryResult === 'killed' || step.restartsAfterwards) {
        app = launchApp(app.phone);
        totals.restarts++;
      }
      await verifyStep(app, model, plan, result);
    } catch (error) {
      throw new Error(`stepIndex=${stepIndex} step=${JSON.stringify(step)}: ${error.stack}`);
    }
  }
}

test(
  `${stepCount} random steps with faults and restarts keep the rules of records`,
  async () => {
    const totalNames = [
      ...Object.keys(commands),
      'noFault',
      'powerCut',
      'retry',
      'cancel',
      'restarts',
    ];
    const totals = Object.fromEntries(totalNames.map(name => [name, 0]));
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

    expect(totalNames.filter(name => totals[name] === 0)).toEqual([]);
    if (process.env.MODEL_STEPS) {
      console.info(totals);
    }
  },
  timeoutMs,
);
