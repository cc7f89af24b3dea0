import { msg } from '@lingui/core/macro';
import { formatDecimal, type Message } from '../../../domain/locale';
import { dimensionMessages, type DimensionMessages, type DimensionName } from './dimensionMessages';
import {
  getOutletShape,
  isCapped,
  type DimensionKey,
  type DuctShape,
  type Fitting,
} from './Fitting';
import type { OptionKey } from './fittingOptions';

export interface DimensionField extends DimensionMessages {
  key: DimensionKey;
  /** A blank value is a validation error, is drawn as "?", or takes a default. */
  whenBlank: 'error' | 'unknown' | 'default';
  /** Describes the default to the user. */
  placeholder?: Message;
  hint?: Message;
  /** The option that reveals this field, and under which it is shown. */
  optionKey?: OptionKey;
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

function listShiftFields({ horizontalAlignment, verticalAlignment }: Fitting): DimensionField[] {
  const fields: DimensionField[] = [];
  if (horizontalAlignment === 'measured') {
    fields.push({
      ...defineRequired('horizontalShiftIn', 'horizontalShift'),
      optionKey: 'horizontalShift',
    });
  }
  if (verticalAlignment === 'measured') {
    fields.push({
      ...defineRequired('verticalShiftIn', 'verticalShift'),
      optionKey: 'verticalShift',
    });
  }
  return fields;
}

function listDrainFields({ drainSide }: Fitting): DimensionField[] {
  const offsetName =
    drainSide === 'front' || drainSide === 'back' ? 'fromLeftCorner' : 'fromFrontCorner';
  const fields = [
    defineRequired('drainSizeIn', 'drainSize'),
    defineOptional('drainOffsetIn', offsetName, msg`Centred`),
  ];
  return drainSide ? fields.map(field => ({ ...field, optionKey: 'drainSide' })) : [];
}

/** The dimensions that apply to the fitting's type and options, in entry order. */
export function listDimensionFields(fitting: Fitting): DimensionField[] {
  const { type, shape, throat } = fitting;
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
      return [
        ...inletFields[shape],
        ...outletFields[shape],
        lengthField,
        ...listShiftFields(fitting),
      ];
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
    case 'straightDuct':
    case 'roundPipe':
    case 'plenum':
      return [...inletFields[shape], lengthField];
    case 'squareToRound':
      return [
        ...inletFields.rectangular,
        ...outletFields.round,
        lengthField,
        defineOptional('collarIn', 'collar', msg`Shop standard`),
        ...listShiftFields(fitting),
      ];
    case 'shoeTap':
      return [
        ...(shape === 'round'
          ? inletFields.round
          : [
              defineRequired('widthIn', 'width', msg`Along the main duct`),
              defineRequired('heightIn', 'height'),
            ]),
        defineLength('lengthIn', 'tapHeight', msg`From the main duct`),
        defineOptional('leadIn', 'leadIn', msg`Standard`),
        defineOptional('flangeIn', 'flange', msg`Shop standard`),
      ];
    case 'drainPan':
      return [
        defineRequired('widthIn', 'width', msg`Along the front`),
        defineRequired('heightIn', 'length', msg`Front to back`),
        defineLength('lengthIn', 'depth'),
        defineOptional('hemIn', 'hem', msg`None`),
        ...listDrainFields(fitting),
      ];
  }
}

export interface EndField {
  key: 'inletEnd' | 'outletEnd' | 'branchEnd';
  label: Message;
  shape: DuctShape;
}

/** The fitting's open ends. A tee's are numbered as on its drawing. */
export function listEndFields(fitting: Fitting): EndField[] {
  const { type, shape } = fitting;
  const inlet: EndField = { key: 'inletEnd', label: msg`Inlet end`, shape };
  const outlet: EndField = {
    key: 'outletEnd',
    label: msg`Outlet end`,
    shape: getOutletShape(fitting),
  };
  switch (type) {
    case 'endCap':
      return [{ ...inlet, label: msg`Open end` }];
    case 'tee':
      return [
        { ...inlet, label: msg`End 1` },
        { ...outlet, label: msg`End 2` },
        { key: 'branchEnd', label: msg`End 3`, shape },
      ];
    case 'shoeTap':
      return [outlet];
    case 'plenum':
      return [
        ...(isCapped(fitting, 'inlet') ? [] : [inlet]),
        ...(isCapped(fitting, 'outlet') ? [] : [outlet]),
      ];
    case 'drainPan':
      return [];
    default:
      return [inlet, outlet];
  }
}
