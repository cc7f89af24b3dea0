import { msg } from '@lingui/core/macro';
import { formatDecimal, type Message } from '../../../domain/locale';
import { dimensionMessages, type DimensionMessages, type DimensionName } from './dimensionMessages';
import type { DimensionKey, Fitting } from './Fitting';

export interface DimensionField extends DimensionMessages {
  key: DimensionKey;
  /** A blank value is a validation error, is drawn as "?", or takes a default. */
  whenBlank: 'error' | 'unknown' | 'default';
  /** Describes the default to the user. */
  placeholder?: Message;
  hint?: Message;
}

function defineRequired(key: DimensionKey, name: DimensionName, hint?: Message): DimensionField {
  return { key, ...dimensionMessages[name], hint, whenBlank: 'error' };
}

function defineLength(key: DimensionKey, name: DimensionName, hint?: Message): DimensionField {
  return { key, ...dimensionMessages[name], hint, whenBlank: 'unknown' };
}

function defineOptional(
  key: DimensionKey,
  name: DimensionName,
  placeholder: Message,
): DimensionField {
  return { key, ...dimensionMessages[name], placeholder, whenBlank: 'default' };
}

const inletFields = {
  rectangular: [defineRequired('widthIn', 'width'), defineRequired('heightIn', 'height')],
  round: [defineRequired('widthIn', 'diameter')],
};
const outletFields = {
  rectangular: [
    defineRequired('outWidthIn', 'outletWidth'),
    defineRequired('outHeightIn', 'outletHeight'),
  ],
  round: [defineRequired('outWidthIn', 'outletDiameter')],
};
const branchFields = {
  rectangular: [
    defineOptional('outWidthIn', 'branchWidth', msg`As the run`),
    defineOptional('outHeightIn', 'branchHeight', msg`As the run`),
  ],
  round: [defineOptional('outWidthIn', 'branchDiameter', msg`As the run`)],
};
const throatFields = {
  radius: [defineOptional('radiusIn', 'throatRadius', msg`As width`)],
  square: [defineLength('inletLegIn', 'inletLeg'), defineLength('outletLegIn', 'outletLeg')],
};
const angleField = defineRequired('angleDeg', 'angle', msg`Degrees`);
const lengthField = defineLength('lengthIn', 'length', msg`Face to face`);

/** The dimensions that apply to the fitting's type, shape and throat, in entry order. */
export function listDimensionFields({ type, shape, throat }: Fitting): DimensionField[] {
  switch (type) {
    case 'rectangularElbow':
      return [
        defineRequired('widthIn', 'width', msg`The cheek`),
        defineRequired('heightIn', 'height', msg`The depth`),
        defineOptional('outWidthIn', 'outletWidth', msg`As the inlet`),
        defineOptional('outHeightIn', 'outletHeight', msg`As the inlet`),
        ...throatFields[throat],
        angleField,
      ];
    case 'roundElbow':
      return [
        ...inletFields.round,
        angleField,
        defineOptional(
          'radiusIn',
          'centrelineRadius',
          locale => msg`${{ factor: formatDecimal(1.5, locale) }} × diameter`,
        ),
      ];
    case 'transition':
    case 'reducer':
      return [...inletFields[shape], ...outletFields[shape], lengthField];
    case 'offset':
      return [
        ...inletFields[shape],
        defineRequired('offsetIn', 'offset', msg`Same edge to same edge`),
        lengthField,
      ];
    case 'endCap':
      return [...inletFields[shape], defineLength('lengthIn', 'lip')];
    case 'tee':
      return [
        ...inletFields[shape],
        ...branchFields[shape],
        defineLength('lengthIn', 'length', msg`Of the run`),
        defineLength('branchLengthIn', 'branchLength', msg`From the run’s side`),
        defineOptional('offsetIn', 'inletToBranchCentre', msg`Mid-run`),
      ];
  }
}

export interface EndField {
  key: 'inletEnd' | 'outletEnd' | 'branchEnd';
  label: Message;
}

/** The fitting's open ends. A tee's are numbered as on its drawing. */
export function listEndFields({ type }: Fitting): EndField[] {
  switch (type) {
    case 'endCap':
      return [{ key: 'inletEnd', label: msg`Open end` }];
    case 'tee':
      return [
        { key: 'inletEnd', label: msg`End 1` },
        { key: 'outletEnd', label: msg`End 2` },
        { key: 'branchEnd', label: msg`End 3` },
      ];
    default:
      return [
        { key: 'inletEnd', label: msg`Inlet end` },
        { key: 'outletEnd', label: msg`Outlet end` },
      ];
  }
}
