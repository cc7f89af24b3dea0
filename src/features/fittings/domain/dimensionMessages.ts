import { msg } from '@lingui/core/macro';
import type { Message } from '../../../domain/locale';

export interface DimensionMessages {
  label: Message;
  /** Shown in place of the drawing while the field is blank. Only a required field has one. */
  blankPrompt?: Message;
  /** Shown in place of the drawing while the field is invalid. */
  invalidPrompt: Message;
}

export const dimensionMessages = {
  width: {
    label: msg`Width`,
    blankPrompt: msg`Enter the width to see the drawing.`,
    invalidPrompt: msg`Correct the width to see the drawing.`,
  },
  height: {
    label: msg`Height`,
    blankPrompt: msg`Enter the height to see the drawing.`,
    invalidPrompt: msg`Correct the height to see the drawing.`,
  },
  diameter: {
    label: msg`Diameter`,
    blankPrompt: msg`Enter the diameter to see the drawing.`,
    invalidPrompt: msg`Correct the diameter to see the drawing.`,
  },
  outletWidth: {
    label: msg`Outlet width`,
    blankPrompt: msg`Enter the outlet width to see the drawing.`,
    invalidPrompt: msg`Correct the outlet width to see the drawing.`,
  },
  outletHeight: {
    label: msg`Outlet height`,
    blankPrompt: msg`Enter the outlet height to see the drawing.`,
    invalidPrompt: msg`Correct the outlet height to see the drawing.`,
  },
  outletDiameter: {
    label: msg`Outlet diameter`,
    blankPrompt: msg`Enter the outlet diameter to see the drawing.`,
    invalidPrompt: msg`Correct the outlet diameter to see the drawing.`,
  },
  branchWidth: {
    label: msg`Branch width`,
    invalidPrompt: msg`Correct the branch width to see the drawing.`,
  },
  branchHeight: {
    label: msg`Branch height`,
    invalidPrompt: msg`Correct the branch height to see the drawing.`,
  },
  branchDiameter: {
    label: msg`Branch diameter`,
    invalidPrompt: msg`Correct the branch diameter to see the drawing.`,
  },
  branchLength: {
    label: msg`Branch length`,
    invalidPrompt: msg`Correct the branch length to see the drawing.`,
  },
  throatRadius: {
    label: msg`Throat radius`,
    invalidPrompt: msg`Correct the throat radius to see the drawing.`,
  },
  centrelineRadius: {
    label: msg`Centreline radius`,
    invalidPrompt: msg`Correct the centreline radius to see the drawing.`,
  },
  inletLeg: {
    label: msg`Inlet leg`,
    invalidPrompt: msg`Correct the inlet leg to see the drawing.`,
  },
  outletLeg: {
    label: msg`Outlet leg`,
    invalidPrompt: msg`Correct the outlet leg to see the drawing.`,
  },
  angle: {
    label: msg`Angle`,
    blankPrompt: msg`Enter the angle to see the drawing.`,
    invalidPrompt: msg`Correct the angle to see the drawing.`,
  },
  length: {
    label: msg`Length`,
    invalidPrompt: msg`Correct the length to see the drawing.`,
  },
  offset: {
    label: msg({ message: 'Offset', context: 'dimension' }),
    blankPrompt: msg`Enter the offset to see the drawing.`,
    invalidPrompt: msg`Correct the offset to see the drawing.`,
  },
  lip: {
    label: msg`Lip`,
    invalidPrompt: msg`Correct the lip to see the drawing.`,
  },
  inletToBranchCentre: {
    label: msg`Inlet to branch centre`,
    invalidPrompt: msg`Correct the inlet to branch centre to see the drawing.`,
  },
  quantity: {
    label: msg`Quantity`,
    blankPrompt: msg`Enter the quantity to see the drawing.`,
    invalidPrompt: msg`Correct the quantity to see the drawing.`,
  },
} satisfies Record<string, DimensionMessages>;

export type DimensionName = keyof typeof dimensionMessages;
