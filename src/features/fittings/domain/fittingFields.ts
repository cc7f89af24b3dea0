import type { DimensionKey, Fitting } from './Fitting';

export interface DimensionField {
  key: DimensionKey;
  label: string;
  /** A blank value is a validation error, is drawn as "?", or takes a default. */
  whenBlank: 'error' | 'unknown' | 'default';
  /** Describes the default to the user. */
  placeholder?: string;
  hint?: string;
}

function defineRequired(key: DimensionKey, label: string, hint?: string): DimensionField {
  return { key, label, hint, whenBlank: 'error' };
}

function defineLength(key: DimensionKey, label: string, hint?: string): DimensionField {
  return { key, label, hint, whenBlank: 'unknown' };
}

function defineOptional(key: DimensionKey, label: string, placeholder: string): DimensionField {
  return { key, label, placeholder, whenBlank: 'default' };
}

const inletFields = {
  rectangular: [defineRequired('widthIn', 'Width'), defineRequired('heightIn', 'Height')],
  round: [defineRequired('widthIn', 'Diameter')],
};
const outletFields = {
  rectangular: [
    defineRequired('outWidthIn', 'Outlet width'),
    defineRequired('outHeightIn', 'Outlet height'),
  ],
  round: [defineRequired('outWidthIn', 'Outlet diameter')],
};
const branchFields = {
  rectangular: [
    defineOptional('outWidthIn', 'Branch width', 'As the run'),
    defineOptional('outHeightIn', 'Branch height', 'As the run'),
  ],
  round: [defineOptional('outWidthIn', 'Branch diameter', 'As the run')],
};
const throatFields = {
  radius: [defineOptional('radiusIn', 'Throat radius', 'As width')],
  square: [defineLength('inletLegIn', 'Inlet leg'), defineLength('outletLegIn', 'Outlet leg')],
};
const angleField = defineRequired('angleDeg', 'Angle', 'Degrees');
const lengthField = defineLength('lengthIn', 'Length', 'Face to face');

/** The dimensions that apply to the fitting's type, shape and throat, in entry order. */
export function listDimensionFields({ type, shape, throat }: Fitting): DimensionField[] {
  switch (type) {
    case 'rectangularElbow':
      return [
        defineRequired('widthIn', 'Width', 'The cheek'),
        defineRequired('heightIn', 'Height', 'The depth'),
        defineOptional('outWidthIn', 'Outlet width', 'As the inlet'),
        defineOptional('outHeightIn', 'Outlet height', 'As the inlet'),
        ...throatFields[throat],
        angleField,
      ];
    case 'roundElbow':
      return [
        ...inletFields.round,
        angleField,
        defineOptional('radiusIn', 'Centreline radius', '1.5 × diameter'),
      ];
    case 'transition':
    case 'reducer':
      return [...inletFields[shape], ...outletFields[shape], lengthField];
    case 'offset':
      return [
        ...inletFields[shape],
        defineRequired('offsetIn', 'Offset', 'Same edge to same edge'),
        lengthField,
      ];
    case 'endCap':
      return [...inletFields[shape], defineLength('lengthIn', 'Lip')];
    case 'tee':
      return [
        ...inletFields[shape],
        ...branchFields[shape],
        defineLength('lengthIn', 'Length', 'Of the run'),
        defineLength('branchLengthIn', 'Branch length', 'From the run’s side'),
        defineOptional('offsetIn', 'Inlet to branch centre', 'Mid-run'),
      ];
  }
}

export interface EndField {
  key: 'inletEnd' | 'outletEnd' | 'branchEnd';
  label: string;
}

/** The fitting's open ends. A tee's are numbered as on its drawing. */
export function listEndFields({ type }: Fitting): EndField[] {
  switch (type) {
    case 'endCap':
      return [{ key: 'inletEnd', label: 'Open end' }];
    case 'tee':
      return [
        { key: 'inletEnd', label: 'End 1' },
        { key: 'outletEnd', label: 'End 2' },
        { key: 'branchEnd', label: 'End 3' },
      ];
    default:
      return [
        { key: 'inletEnd', label: 'Inlet end' },
        { key: 'outletEnd', label: 'Outlet end' },
      ];
  }
}

export const shopStandard = 'Shop standard';
export const gaugeOptions = [shopStandard, '30', '28', '26', '24', '22', '20', '18', '16'];
export const endOptions: Record<Fitting['shape'], string[]> = {
  rectangular: ['S&D', 'TDC/TDF', 'Slip-on flange', 'Flange in', 'Flange out', 'Raw'],
  round: ['Crimp', 'Plain', 'Coupling'],
};
