import { msg } from '@lingui/core/macro';
import type { Message } from '../../../domain/locale';
import type { Fitting } from './Fitting';
import { resolveFitting } from './resolveFitting';

export type OptionKey =
  | 'shape'
  | 'throat'
  | 'turn'
  | 'offsetDirection'
  | 'horizontalAlignment'
  | 'verticalAlignment'
  | 'horizontalShift'
  | 'verticalShift'
  | 'seam'
  | 'cappedEnd'
  | 'drainSide';

/** A choice that changes a fitting's geometry. */
export interface OptionField {
  key: OptionKey;
  label: Message;
  /** By stored value. */
  choiceLabels: Record<string, Message>;
  /** The choice may be left unanswered. */
  isOptional?: boolean;
  hint?: Message;
}

const defineOption = <Key extends OptionKey>(
  key: Key,
  label: Message,
  choiceLabels: Partial<Record<NonNullable<Fitting[Key]>, Message>>,
  details: Pick<OptionField, 'isOptional' | 'hint'> = {},
): OptionField => ({
  key,
  label,
  choiceLabels: choiceLabels as Record<string, Message>,
  ...details,
});

export const shapeOption = defineOption('shape', msg`Shape`, {
  rectangular: msg`Rectangular`,
  round: msg`Round`,
});

const throatOption = defineOption('throat', msg`Throat`, {
  radius: msg`Radius`,
  square: msg`Square`,
});

const sideLabels = { left: msg`Left`, right: msg`Right` };

const turnOption = defineOption('turn', msg`Turn, looking downstream`, sideLabels, {
  isOptional: true,
});

const offsetDirectionOption = defineOption(
  'offsetDirection',
  msg`Direction, looking downstream`,
  { ...sideLabels, up: msg`Up`, down: msg`Down` },
  { isOptional: true },
);

const unstatedDirectionHints = {
  width: msg`Not stated. The shop will see an offset across the width.`,
  height: msg`Not stated. The shop will see an offset across the height.`,
};

const horizontalOption = defineOption('horizontalAlignment', msg`Sides, looking downstream`, {
  centred: msg`Centred`,
  left: msg`Flat left`,
  right: msg`Flat right`,
});

const verticalOption = defineOption('verticalAlignment', msg`Top and bottom`, {
  centred: msg`Centred`,
  top: msg`Flat on top`,
  bottom: msg`Flat on bottom`,
});

const horizontalShiftOption = defineOption('horizontalShift', msg`Measured side`, {
  leftSideLeft: msg`Left moves left`,
  leftSideRight: msg`Left moves right`,
  rightSideLeft: msg`Right moves left`,
  rightSideRight: msg`Right moves right`,
});

const verticalShiftOption = defineOption('verticalShift', msg`Measured top or bottom`, {
  topUp: msg`Top moves up`,
  topDown: msg`Top moves down`,
  bottomUp: msg`Bottom moves up`,
  bottomDown: msg`Bottom moves down`,
});

export const seamLabels = { snapLock: msg`Snap-lock`, spiral: msg`Spiral` };

const seamOption = defineOption('seam', msg`Seam`, seamLabels, { isOptional: true });

const cappedEndOption = defineOption(
  'cappedEnd',
  msg`Capped end`,
  { inlet: msg`Inlet`, outlet: msg`Outlet`, both: msg`Both ends` },
  { isOptional: true },
);

const drainSideOption = defineOption(
  'drainSide',
  msg`Drain side`,
  { front: msg`Front`, back: msg({ message: 'Back', context: 'side of a pan' }), ...sideLabels },
  { isOptional: true, hint: msg`The front is the lower edge of the plan.` },
);

/** `alignmentOption` with a fourth choice, which reveals `shiftOption`. */
function listMeasurableOptions(
  fitting: Fitting,
  alignmentOption: OptionField,
  shiftOption: OptionField,
): OptionField[] {
  const option = {
    ...alignmentOption,
    choiceLabels: {
      ...alignmentOption.choiceLabels,
      measured: msg({ message: 'Measured', context: 'alignment' }),
    },
  };
  return fitting[option.key] === 'measured' ? [option, shiftOption] : [option];
}

/** The choices that follow the fitting's sizes, in display order. */
export function listOptionFields(fitting: Fitting): OptionField[] {
  switch (fitting.type) {
    case 'rectangularElbow': {
      const { heightIn, outHeightIn } = resolveFitting(fitting);
      const cheekOption = { ...verticalOption, hint: msg`The top is the cheek in the drawing.` };
      return [turnOption, throatOption, ...(heightIn === outHeightIn ? [] : [cheekOption])];
    }
    case 'roundElbow':
      return [turnOption];
    case 'transition':
    case 'squareToRound':
      return [
        ...listMeasurableOptions(fitting, horizontalOption, horizontalShiftOption),
        ...listMeasurableOptions(fitting, verticalOption, verticalShiftOption),
      ];
    case 'reducer':
      return fitting.shape === 'round' ? [verticalOption] : [horizontalOption, verticalOption];
    case 'offset': {
      const hint = fitting.offsetDirection ? undefined : unstatedDirectionHints[fitting.offsetAxis];
      return [{ ...offsetDirectionOption, hint }];
    }
    case 'roundPipe':
      return [seamOption];
    case 'plenum':
      return [cappedEndOption];
    case 'drainPan':
      return [drainSideOption];
    default:
      return [];
  }
}
