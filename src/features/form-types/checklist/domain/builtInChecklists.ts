import { msg } from '@lingui/core/macro';
import type { FormText } from '../../../../domain/entities/FormText';
import { defineVocabulary, type Vocabulary } from '../../../../domain/Vocabulary';
import { createChecklistItem, type ChecklistItem, type ChecklistTemplate } from './ChecklistData';

const names = defineVocabulary('checklist', {
  scissorLift: msg`Scissor lift inspection`,
  ladder: msg`Ladder inspection`,
  harness: msg`Harness inspection`,
  hotWork: msg`Hot work checklist`,
  weeklySite: msg`Weekly site inspection`,
});

const headings = defineVocabulary('checklistHeading', {
  walkAround: msg`Walk-around`,
  functionTest: msg`Function test`,
  workArea: msg`Work area`,
  beforeWork: msg`Before the work`,
  afterWork: msg`After the work`,
  housekeeping: msg`Housekeeping and access`,
  toolsAndEquipment: msg`Tools and equipment`,
  crew: msg`Crew and emergencies`,
});

const liftCondition = defineVocabulary('liftCondition', {
  rails: msg`Rails and gate are secure`,
  tires: msg`Tires and wheels are undamaged`,
  leaks: msg`No oil or battery leaks`,
  battery: msg`Battery is charged and cables are sound`,
});

const liftFunction = defineVocabulary('liftFunction', {
  controls: msg`Ground and platform controls work`,
  emergencyStop: msg`Emergency stop works`,
  emergencyLowering: msg`Emergency lowering works`,
  brakes: msg`Brakes and steering work`,
  alarms: msg`Horn and alarms sound`,
});

const liftArea = defineVocabulary('liftArea', {
  ground: msg`Ground is firm, level and free of holes`,
  overhead: msg`No power lines or obstacles overhead`,
  wind: msg`Wind is within the lift’s rating`,
});

const ladderChecks = defineVocabulary('ladderCheck', {
  rails: msg`Rails have no cracks, bends or dents`,
  feet: msg`Feet are in place and grip`,
  rungs: msg`Rungs are tight and undamaged`,
  locks: msg`Spreaders and locks hold`,
  platform: msg`Top and platform are sound`,
  cleanliness: msg`Free of oil, mud and ice`,
});

const harnessChecks = defineVocabulary('harnessCheck', {
  webbing: msg`Webbing has no cuts, burns or fraying`,
  stitching: msg`Stitching is unbroken`,
  dRings: msg`D-rings have no cracks, bends or rust`,
  buckles: msg`Buckles close and hold`,
  fallIndicator: msg`Fall indicator has not deployed`,
  labels: msg`Labels are present and legible`,
});

const beforeHotWork = defineVocabulary('beforeHotWork', {
  permit: msg`Permit is issued, if the site needs one`,
  combustibles: msg`Anything that can burn is moved or covered`,
  openings: msg`Floor, wall and duct openings are covered`,
  farSide: msg`The far side of walls and floors is checked`,
  equipment: msg`Torch, hoses and cables are in good condition`,
  extinguisher: msg`An extinguisher is within reach`,
  ventilation: msg`The area is ventilated`,
  fireWatch: msg`A fire watch is assigned`,
});

const afterHotWork = defineVocabulary('afterHotWork', {
  fireWatch: msg`Fire watch was kept for the required time`,
  finalCheck: msg`Final check found no heat or smoke`,
  alarms: msg`Alarms and sprinklers are back in service`,
});

const siteAccess = defineVocabulary('siteAccess', {
  walkways: msg`Walkways, stairs and exits are clear`,
  materials: msg`Materials are stacked safely and scrap is removed`,
  lighting: msg`Work areas are well lit`,
  openings: msg`Edges and openings are guarded or covered`,
});

const siteEquipment = defineVocabulary('siteEquipment', {
  access: msg`Ladders, lifts and scaffolds are inspected`,
  tools: msg`Tools have their guards`,
  cords: msg`Cords are undamaged and have ground-fault protection`,
  cylinders: msg`Gas cylinders are upright and secured`,
});

const siteCrew = defineVocabulary('siteCrew', {
  ppe: msg`The crew wears the required PPE`,
  assessments: msg`Hazard assessments are up to date`,
  dataSheets: msg`Safety data sheets are at hand`,
  firstAid: msg`First aid kit and extinguishers are ready`,
  emergencyPlan: msg`Emergency numbers and muster point are posted`,
});

export const checklistVocabularies: Vocabulary[] = [
  names,
  headings,
  liftCondition,
  liftFunction,
  liftArea,
  ladderChecks,
  harnessChecks,
  beforeHotWork,
  afterHotWork,
  siteAccess,
  siteEquipment,
  siteCrew,
];

const listItems = ({ options }: Vocabulary, heading?: FormText): ChecklistItem[] =>
  options.map(label => createChecklistItem(label, heading));

const defineTemplate = (
  id: keyof typeof names.entries,
  ...groups: ChecklistItem[][]
): ChecklistTemplate => ({ id, name: names.entries[id], items: groups.flat() });

export const builtInChecklists: ChecklistTemplate[] = [
  defineTemplate(
    'scissorLift',
    listItems(liftCondition, headings.entries.walkAround),
    listItems(liftFunction, headings.entries.functionTest),
    listItems(liftArea, headings.entries.workArea),
  ),
  defineTemplate('ladder', listItems(ladderChecks)),
  defineTemplate('harness', listItems(harnessChecks)),
  defineTemplate(
    'hotWork',
    listItems(beforeHotWork, headings.entries.beforeWork),
    listItems(afterHotWork, headings.entries.afterWork),
  ),
  defineTemplate(
    'weeklySite',
    listItems(siteAccess, headings.entries.housekeeping),
    listItems(siteEquipment, headings.entries.toolsAndEquipment),
    listItems(siteCrew, headings.entries.crew),
  ),
];
