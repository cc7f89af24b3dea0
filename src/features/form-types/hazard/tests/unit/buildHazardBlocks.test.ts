import { testPrintContext } from '../../../../../../test/standIns/testPrintContext';
import { buildHazardBlocks } from '../../domain/buildHazardBlocks';
import { hazardDefinition } from '../../domain/hazardDefinition';

function listTickedPpe(data) {
  const blocks = buildHazardBlocks({ ...hazardDefinition.blank(), ...data }, testPrintContext);
  const { items } = blocks.find(({ kind }) => kind === 'checklist');
  return items.filter(({ ticked }) => ticked).map(({ label }) => label);
}

test('no PPE is ticked on a new form', () => {
  expect(listTickedPpe({})).toEqual([]);
});

test('the checklist ticks the selected PPE and the free-text PPE', () => {
  expect(
    listTickedPpe({ ppe: [{ key: 'ppe.hiVis' }, { key: 'ppe.hardHat' }], otherPpe: ' Knee pads ' }),
  ).toEqual(['Hard hat', 'Hi-vis', 'Knee pads']);
});
