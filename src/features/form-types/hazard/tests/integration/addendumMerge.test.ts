import { addendumActions, createAddendum } from '../../../../../../test/addendumActions';
import { startCrewForm } from '../../../../../../test/crewActions';
import { cloneDevice, createDevice } from '../../../../backup/tests/support/testDevice';

let first, second, form;

beforeEach(async () => {
  first = createDevice();
  form = await startCrewForm(first, {
    type: 'hazard',
    names: ['Ana', 'Ben'],
    signedCount: 1,
    data: { addenda: [createAddendum('noon')] },
  });
  second = await cloneDevice(first);
  await addendumActions(second).signAddendum(form.id, 'noon', 'Ben');
});

async function mergeForms() {
  await first.restoreFrom(second);
  const { data, signatures, conflicts, versions } = await first.core.formStore.get(form.id);
  return {
    hazards: data.addenda.map(({ hazards }) => hazards[0].hazard).sort(),
    signers: signatures
      .map(({ signerName, sectionId = 'main' }) => `${signerName}/${sectionId}`)
      .sort(),
    conflictCount: conflicts.length,
    namesInHistory: versions.flatMap(({ signerNames }) => signerNames),
  };
}

test('addenda and their signatures from two phones are united', async () => {
  await addendumActions(first).signAddendum(form.id, 'noon', 'Ana');
  await addendumActions(first).addAddendum(form.id, createAddendum('ice', 'Ice'));
  await addendumActions(second).addAddendum(form.id, createAddendum('mud', 'Mud'));
  expect(await mergeForms()).toMatchObject({
    hazards: ['Ice', 'Mud', 'Wasp nest'],
    signers: ['Ana/main', 'Ana/noon', 'Ben/noon'],
    conflictCount: 0,
  });
});

test('an addendum that was edited on one phone never takes the other’s signature', async () => {
  await addendumActions(first).editFields(form.id, { 'data.addenda.0.hazards.0.hazard': 'Ice' });
  expect([
    { hazards: ['Ice'], signers: ['Ana/main'], conflictCount: 1, namesInHistory: ['Ana', 'Ben'] },
    {
      hazards: ['Wasp nest'],
      signers: ['Ana/main', 'Ben/noon'],
      conflictCount: 1,
      namesInHistory: ['Ana'],
    },
  ]).toContainEqual(await mergeForms());
});

test('a worker removed on one phone stays if they signed an addendum on the other', async () => {
  await first.edit(form.id, { workers: form.data.workers.slice(0, 1) });
  expect(await mergeForms()).toMatchObject({ signers: ['Ana/main', 'Ben/noon'], conflictCount: 0 });
});
