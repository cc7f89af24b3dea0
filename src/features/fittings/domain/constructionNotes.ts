import { msg } from '@lingui/core/macro';
import { formatDecimal, formatFact, type Locale, type Message } from '../../../domain/locale';
import type { Fitting } from './Fitting';
import { formatInches } from './inches';
import { computeSteps, resolveFitting, type Alignment } from './resolveFitting';

const alignmentNames: Record<Alignment, Message> = {
  centred: msg`centred`,
  left: msg`flat left`,
  right: msg`flat right`,
  top: msg`flat on top`,
  bottom: msg`flat on bottom`,
};

/** How one dimension changes between the ends. `first` and `second` are the steps of its two sides. */
interface StepMessages {
  name: Message;
  inward(first: string, second: string): Message;
  outward(first: string, second: string): Message;
}

const widthSteps: StepMessages = {
  name: msg`Width`,
  inward: (first, second) => msg`left side steps in ${first}, right side ${second}`,
  outward: (first, second) => msg`left side steps out ${first}, right side ${second}`,
};
const heightSteps: StepMessages = {
  name: msg`Height`,
  inward: (first, second) => msg`top steps in ${first}, bottom ${second}`,
  outward: (first, second) => msg`top steps out ${first}, bottom ${second}`,
};
const diameterSteps: StepMessages = { ...heightSteps, name: msg`Diameter` };
const depthSteps: StepMessages = {
  name: msg`Depth`,
  inward: (first, second) => msg`top (cheek shown) steps in ${first}, bottom ${second}`,
  outward: (first, second) => msg`top (cheek shown) steps out ${first}, bottom ${second}`,
};

/** "Width: flat left; left side steps in 0, right side 12". */
function describeSteps(
  messages: StepMessages,
  inletSize: number,
  outletSize: number,
  alignment: Alignment,
  locale: Locale,
): string {
  const { t } = locale;
  const label = t(messages.name);
  if (inletSize === outletSize) {
    return formatFact({ label, value: t(msg`no change`) }, locale);
  }
  const [first, second] = computeSteps(inletSize, outletSize, alignment);
  const getSteps = outletSize < inletSize ? messages.inward : messages.outward;
  const steps = getSteps(formatInches(first, locale), formatInches(second, locale));
  return formatFact({ label, value: `${t(alignmentNames[alignment])}; ${t(steps)}` }, locale);
}

type OutletSide = 'size' | 'width' | 'height';

/** Names the outlet or branch dimensions that were left blank, if any. */
function getDefaultedOutletSide({
  shape,
  outWidthIn,
  outHeightIn,
}: Fitting): OutletSide | undefined {
  if (outWidthIn === null) {
    return shape === 'round' || outHeightIn === null ? 'size' : 'width';
  }
  return shape === 'rectangular' && outHeightIn === null ? 'height' : undefined;
}

function describeThroat(fitting: Fitting, locale: Locale): string {
  const { t } = locale;
  if (fitting.throat === 'square') {
    return fitting.hasVanes
      ? t(msg`Square throat and heel, with turning vanes`)
      : t(msg`Square throat and heel, no turning vanes`);
  }
  const { radiusIn, widthIn, outWidthIn } = resolveFitting(fitting);
  const throat = formatInches(radiusIn, locale);
  const inletHeel = formatInches(radiusIn + widthIn, locale);
  const outletHeel = formatInches(radiusIn + outWidthIn, locale);
  return widthIn === outWidthIn
    ? t(msg`Throat radius ${throat}, heel radius ${inletHeel}`)
    : t(msg`Throat radius ${throat}, heel radius blends from ${inletHeel} to ${outletHeel}`);
}

/** How a valid fitting is built, one line for each fact that its sizes do not state. */
export function listConstructionNotes(fitting: Fitting, locale: Locale): string[] {
  const { t } = locale;
  const { widthIn, heightIn, outWidthIn, outHeightIn, radiusIn } = resolveFitting(fitting);
  const { type, shape, horizontalAlignment, verticalAlignment } = fitting;
  switch (type) {
    case 'rectangularElbow':
      return heightIn === outHeightIn
        ? [describeThroat(fitting, locale)]
        : [
            describeThroat(fitting, locale),
            describeSteps(depthSteps, heightIn, outHeightIn, verticalAlignment, locale),
          ];
    case 'roundElbow':
      return [
        t(
          msg`Centreline radius ${{ radius: formatInches(radiusIn, locale) }}, gores to shop standard`,
        ),
      ];
    case 'transition':
    case 'reducer':
      return shape === 'round'
        ? [describeSteps(diameterSteps, widthIn, outWidthIn, verticalAlignment, locale)]
        : [
            describeSteps(widthSteps, widthIn, outWidthIn, horizontalAlignment, locale),
            describeSteps(heightSteps, heightIn, outHeightIn, verticalAlignment, locale),
          ];
    case 'offset':
      return fitting.offsetAxis === 'width'
        ? [t(msg`Offset across the width, same edge to same edge`)]
        : [t(msg`Offset across the height, same edge to same edge`)];
    case 'endCap':
      return [];
    case 'tee':
      return shape === 'round'
        ? [t(msg`Branch at 90°, centred on the run’s axis`)]
        : [t(msg`Branch at 90°, centred on the run’s height`)];
  }
}

const outletAssumptions: Record<OutletSide, Message> = {
  size: msg`outlet size as inlet`,
  width: msg`outlet width as inlet`,
  height: msg`outlet height as inlet`,
};
const branchAssumptions: Record<OutletSide, Message> = {
  size: msg`branch size as run`,
  width: msg`branch width as run`,
  height: msg`branch height as run`,
};

/** One phrase for each blank dimension that `resolveFitting` gave a default. */
export function listAssumptions(fitting: Fitting, { t }: Locale): string[] {
  const { type, throat, radiusIn, offsetIn } = fitting;
  const outletSide = getDefaultedOutletSide(fitting);
  const assumptions: Message[] = [];
  if (type === 'rectangularElbow' && outletSide) {
    assumptions.push(outletAssumptions[outletSide]);
  }
  if (type === 'rectangularElbow' && throat === 'radius' && radiusIn === null) {
    assumptions.push(msg`throat radius = width`);
  }
  if (type === 'roundElbow' && radiusIn === null) {
    assumptions.push(
      locale => msg`centreline radius = ${{ factor: formatDecimal(1.5, locale) }} × diameter`,
    );
  }
  if (type === 'tee' && outletSide) {
    assumptions.push(branchAssumptions[outletSide]);
  }
  if (type === 'tee' && offsetIn === null) {
    assumptions.push(msg`branch at middle of run`);
  }
  return assumptions.map(t);
}
