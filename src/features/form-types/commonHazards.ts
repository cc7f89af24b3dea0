export interface CommonHazard {
  hazard: string;
  /** A suggestion that the user edits. It claims compliance with no standard. */
  control: string;
}

/** The Hazard Assessment's pick-list, which is also the list of Tool Box topics. */
export const commonHazards: readonly CommonHazard[] = [
  { hazard: 'Roof edge or skylight', control: 'Set up guardrails, cover openings and tie off' },
  { hazard: 'Ladder', control: 'Inspect before use and secure it' },
  { hazard: 'Lift', control: 'Inspect before use; trained operator only' },
  { hazard: 'Sharp metal', control: 'Wear cut-resistant gloves and deburr edges' },
  { hazard: 'Live electrical', control: 'Lock out and test before touching' },
  { hazard: 'Belts and fans', control: 'Lock out and keep guards in place' },
  { hazard: 'Hot work', control: 'Get a permit and post a fire watch' },
  { hazard: 'Refrigerant', control: 'Recover it, ventilate and keep ignition sources away' },
  { hazard: 'Gas or CO', control: 'Test for leaks and monitor the air' },
  { hazard: 'Crane pick', control: 'Follow the lift plan and mark an exclusion zone' },
  { hazard: 'Manual lifting', control: 'Use a cart or lift with two people' },
  { hazard: 'Overhead work', control: 'Barricade the area below' },
  { hazard: 'Silica or fibreglass', control: 'Use dust extraction and wear a respirator' },
  { hazard: 'Suspected asbestos', control: 'Stop work and report it' },
  { hazard: 'Confined space', control: 'Get a permit and test the air before entry' },
  { hazard: 'Noise', control: 'Wear hearing protection' },
  { hazard: 'Heat or cold', control: 'Take breaks, drink water and use shelter' },
  { hazard: 'Slips and trips', control: 'Keep the work area clean and walkways clear' },
  { hazard: 'Traffic', control: 'Use a spotter and wear hi-vis' },
  { hazard: 'Working alone', control: 'Check in at set times' },
];
