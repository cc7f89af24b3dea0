/** From the English text that format 1 stored to the key that replaces it. */
export type KeyTable = Map<string, string>;

const createKeyTable = (namespace: string, textsByName: Record<string, string>): KeyTable =>
  new Map(Object.entries(textsByName).map(([name, text]) => [text, `${namespace}.${name}`]));

export const hazard = createKeyTable('hazard', {
  roofEdge: 'Roof edge or skylight',
  ladder: 'Ladder',
  lift: 'Lift',
  sharpMetal: 'Sharp metal',
  liveElectrical: 'Live electrical',
  beltsAndFans: 'Belts and fans',
  hotWork: 'Hot work',
  refrigerant: 'Refrigerant',
  gasOrCo: 'Gas or CO',
  cranePick: 'Crane pick',
  manualLifting: 'Manual lifting',
  overheadWork: 'Overhead work',
  silica: 'Silica or fibreglass',
  suspectedAsbestos: 'Suspected asbestos',
  confinedSpace: 'Confined space',
  noise: 'Noise',
  heatOrCold: 'Heat or cold',
  slipsAndTrips: 'Slips and trips',
  traffic: 'Traffic',
  workingAlone: 'Working alone',
});

export const control = createKeyTable('control', {
  roofEdge: 'Set up guardrails, cover openings and tie off',
  ladder: 'Inspect before use and secure it',
  lift: 'Inspect before use; trained operator only',
  sharpMetal: 'Wear cut-resistant gloves and deburr edges',
  liveElectrical: 'Lock out and test before touching',
  beltsAndFans: 'Lock out and keep guards in place',
  hotWork: 'Get a permit and post a fire watch',
  refrigerant: 'Recover it, ventilate and keep ignition sources away',
  gasOrCo: 'Test for leaks and monitor the air',
  cranePick: 'Follow the lift plan and mark an exclusion zone',
  manualLifting: 'Use a cart or lift with two people',
  overheadWork: 'Barricade the area below',
  silica: 'Use dust extraction and wear a respirator',
  suspectedAsbestos: 'Stop work and report it',
  confinedSpace: 'Get a permit and test the air before entry',
  noise: 'Wear hearing protection',
  heatOrCold: 'Take breaks, drink water and use shelter',
  slipsAndTrips: 'Keep the work area clean and walkways clear',
  traffic: 'Use a spotter and wear hi-vis',
  workingAlone: 'Check in at set times',
});

export const ppe = createKeyTable('ppe', {
  hardHat: 'Hard hat',
  safetyGlasses: 'Safety glasses',
  safetyBoots: 'Safety boots',
  hiVis: 'Hi-vis',
  cutResistantGloves: 'Cut-resistant gloves',
  hearingProtection: 'Hearing protection',
  faceShield: 'Face shield',
  respirator: 'Respirator',
  harnessAndLanyard: 'Harness and lanyard',
  arcRatedClothing: 'Arc-rated clothing',
  insulatedGloves: 'Insulated gloves',
  weldingHelmet: 'Welding helmet',
  gasMonitor: 'Gas monitor',
});

export const unit = createKeyTable('unit', {
  each: 'ea',
  piece: 'pc',
  foot: 'ft',
  inch: 'in',
  squareFoot: 'sq ft',
  metre: 'm',
  pound: 'lb',
  kilogram: 'kg',
  gallon: 'gal',
  litre: 'L',
  length: 'length',
  sheet: 'sheet',
  roll: 'roll',
  box: 'box',
  bundle: 'bundle',
  pail: 'pail',
  tube: 'tube',
  set: 'set',
  lot: 'lot',
  hour: 'hr',
  day: 'day',
  trip: 'trip',
});

export const terms = createKeyTable('terms', {
  onReceipt: 'On receipt',
  net15: 'Net 15',
  net30: 'Net 30',
  net45: 'Net 45',
  net60: 'Net 60',
});

export const material = createKeyTable('material', {
  galvanized: 'Galvanized',
  paintGrip: 'Paint-grip',
  aluminum: 'Aluminum',
  stainless: 'Stainless',
  blackSteel: 'Black steel',
});

export const liner = createKeyTable('liner', {
  none: 'None',
  halfInch: '1/2 in',
  oneInch: '1 in',
  oneAndHalfInches: '1 1/2 in',
  twoInches: '2 in',
});

export const gauge = createKeyTable('gauge', {
  shopStandard: 'Shop standard',
});

export const ductEnd = createKeyTable('ductEnd', {
  slipAndDrive: 'S&D',
  tdc: 'TDC/TDF',
  slipOnFlange: 'Slip-on flange',
  flangeIn: 'Flange in',
  flangeOut: 'Flange out',
  raw: 'Raw',
  crimp: 'Crimp',
  plain: 'Plain',
  coupling: 'Coupling',
});

export const equipment = createKeyTable('equipment', {
  rooftop: 'Rooftop unit',
  splitSystem: 'Split system or heat pump',
  furnace: 'Furnace or unit heater',
  airHandler: 'Air handler or fan',
  boiler: 'Boiler or pump',
  other: 'Other equipment',
});

export const reading = createKeyTable('reading', {
  voltsL1L2: 'Volts L1–L2',
  voltsL2L3: 'Volts L2–L3',
  voltsL1L3: 'Volts L1–L3',
  controlVolts: 'Control volts',
  motorAmps: 'Motor amps',
  outdoorAir: 'Outdoor air',
  returnAir: 'Return air',
  supplyAir: 'Supply air',
  suctionPressure: 'Suction pressure',
  liquidPressure: 'Liquid pressure',
  superheat: 'Superheat',
  subcooling: 'Subcooling',
  compressorAmps: 'Compressor amps',
  externalStatic: 'External static',
  fanSpeed: 'Fan speed',
  lineLength: 'Line length',
  vacuum: 'Vacuum',
  chargeAdded: 'Charge added',
  inletGasPressure: 'Inlet gas pressure',
  manifoldPressure: 'Manifold pressure',
  temperatureRise: 'Temperature rise',
  flueCo: 'Flue CO',
  flameSignal: 'Flame signal',
  airflow: 'Airflow',
  filterDrop: 'Filter drop',
  driveFrequency: 'Drive frequency',
  waterIn: 'Water in',
  waterOut: 'Water out',
  inletPressure: 'Inlet pressure',
  outletPressure: 'Outlet pressure',
  flow: 'Flow',
});

export const readingUnit = createKeyTable('readingUnit', {
  inchesOfWater: 'in. w.c.',
  cfm: 'CFM',
  rpm: 'RPM',
  gpm: 'GPM',
  microns: 'microns',
  foot: 'ft',
});

export const check = createKeyTable('check', {
  noDamage: 'No damage',
  shippingBracesOut: 'Shipping braces out',
  clearances: 'Clearances',
  disconnectAndFuses: 'Disconnect and fuses',
  terminalsTight: 'Terminals tight',
  controlsWork: 'Controls work',
  panelsOn: 'Panels on',
  curbSealed: 'Curb sealed',
  trapPrimed: 'Trap primed',
  filters: 'Filters',
  belts: 'Belts',
  rotation: 'Rotation',
  crankcaseHeat: 'Crankcase heat',
  economizer: 'Economizer',
  noLeaks: 'No leaks',
  pressureTest: 'Pressure test',
  valvesOpen: 'Valves open',
  drain: 'Drain',
  defrost: 'Defrost',
  backupHeat: 'Backup heat',
  leakTest: 'Leak test',
  venting: 'Venting',
  combustionAir: 'Combustion air',
  limits: 'Limits',
  wheelTurnsFree: 'Wheel turns free',
  dampers: 'Dampers',
  freezeStat: 'Freeze stat',
  interlocks: 'Interlocks',
  filledAndVented: 'Filled and vented',
  reliefValve: 'Relief valve',
  lowWaterCutOff: 'Low-water cut-off',
  alignment: 'Alignment',
  strainer: 'Strainer',
});
