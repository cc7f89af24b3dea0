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
    blankPrompt: msg`Enter the length to see the drawing.`,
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
  horizontalShift: {
    label: msg`Distance sideways`,
    blankPrompt: msg`Enter the distance to see the drawing.`,
    invalidPrompt: msg`Correct the distance to see the drawing.`,
  },
  verticalShift: {
    label: msg`Distance up or down`,
    blankPrompt: msg`Enter the distance to see the drawing.`,
    invalidPrompt: msg`Correct the distance to see the drawing.`,
  },
  collar: {
    label: msg`Collar`,
    invalidPrompt: msg`Correct the collar to see the drawing.`,
  },
  tapHeight: {
    label: msg`Tap height`,
    invalidPrompt: msg`Correct the tap height to see the drawing.`,
  },
  leadIn: {
    label: msg`Lead-in`,
    invalidPrompt: msg`Correct the lead-in to see the drawing.`,
  },
  flange: {
    label: msg`Flange`,
    invalidPrompt: msg`Correct the flange to see the drawing.`,
  },
  depth: {
    label: msg`Depth`,
    invalidPrompt: msg`Correct the depth to see the drawing.`,
  },
  hem: {
    label: msg`Hem`,
    invalidPrompt: msg`Correct the hem to see the drawing.`,
  },
  drainSize: {
    label: msg`Drain size`,
    blankPrompt: msg`Enter the drain size to see the drawing.`,
    invalidPrompt: msg`Correct the drain size to see the drawing.`,
  },
  fromLeftCorner: {
    label: msg`From left corner`,
    invalidPrompt: msg`Correct the distance to see the drawing.`,
  },
  fromFrontCorner: {
    label: msg`From front corner`,
    invalidPrompt: msg`Correct the distance to see the drawing.`,
  },
  quantity: {
    label: msg`Quantity`,
    blankPrompt: msg`Enter the quantity to see the drawing.`,
    invalidPrompt: msg`Correct the quantity to see the drawing.`,
  },
} satisfies Record<string, DimensionMessages>;

export type DimensionName = keyof typeof dimensionMessages;
