import { msg } from '@lingui/core/macro';
import { formatFact, type Message } from '../../../domain/locale';
import { listAssumptions } from './assumptions';
import { hasStraightHeel } from './elbowProfile';
import type { Fitting } from './Fitting';
import { seamLabels } from './fittingOptions';
import { formatLength, formatShift, type SizeLocale } from './lengths';
import { resolveFitting, type ResolvedFitting } from './resolveFitting';
import { computeTaper, formatSideShift, type Taper } from './taper';

const alignmentNames: Record<Exclude<Taper['alignment'], 'measured'>, Message> = {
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
function describeTaper(messages: StepMessages, taper: Taper, locale: SizeLocale): string {
  const { t } = locale;
  const { axis, inletSize, outletSize, alignment, shifts } = taper;
  const label = t(messages.name);
  if (alignment === 'measured') {
    const first = formatSideShift(shifts[0], axis, locale);
    const second = formatSideShift(shifts[1], axis, locale);
    const moves =
      axis === 'width'
        ? msg`left side moves ${first}, right side ${second}`
        : msg`top moves ${first}, bottom ${second}`;
    return formatFact({ label, value: t(moves) }, locale);
  }
  if (inletSize === outletSize) {
    return formatFact({ label, value: t(msg`no change`) }, locale);
  }
  const getSteps = outletSize < inletSize ? messages.inward : messages.outward;
  const steps = getSteps(
    formatLength(Math.abs(shifts[0]), locale),
    formatLength(Math.abs(shifts[1]), locale),
  );
  return formatFact({ label, value: `${t(alignmentNames[alignment])}; ${t(steps)}` }, locale);
}

function describeSquareThroat(fitting: ResolvedFitting): Message {
  if (hasStraightHeel(fitting)) {
    return fitting.hasVanes
      ? msg`Square throat, straight heel, with turning vanes`
      : msg`Square throat, straight heel, no turning vanes`;
  }
  return fitting.hasVanes
    ? msg`Square throat and heel, with turning vanes`
    : msg`Square throat and heel, no turning vanes`;
}

function describeRadiusThroat(fitting: ResolvedFitting, locale: SizeLocale): Message {
  const { radiusIn, widthIn, outWidthIn } = fitting;
  const throat = formatLength(radiusIn, locale);
  if (hasStraightHeel(fitting)) {
    return msg`Throat radius ${throat}, straight heel`;
  }
  const inletHeel = formatLength(radiusIn + widthIn, locale);
  const outletHeel = formatLength(radiusIn + outWidthIn, locale);
  return widthIn === outWidthIn
    ? msg`Throat radius ${throat}, heel radius ${inletHeel}`
    : msg`Throat radius ${throat}, heel radius blends from ${inletHeel} to ${outletHeel}`;
}

const capMessages = {
  inlet: msg`Inlet end capped`,
  outlet: msg`Outlet end capped`,
  both: msg`Both ends capped`,
};

function listDrainNotes(
  { drainSide, drainSizeIn, drainOffsetIn }: ResolvedFitting,
  locale: SizeLocale,
): string[] {
  const size = formatLength(drainSizeIn, locale);
  const distance = formatLength(drainOffsetIn, locale);
  const messages = {
    front: msg`Drain Ø ${size} in the front, centre ${distance} from the left corner`,
    back: msg`Drain Ø ${size} in the back, centre ${distance} from the left corner`,
    left: msg`Drain Ø ${size} in the left side, centre ${distance} from the front corner`,
    right: msg`Drain Ø ${size} in the right side, centre ${distance} from the front corner`,
  };
  return drainSide
    ? [messages[drainSide], msg`The front is the lower edge of the plan.`].map(locale.t)
    : [];
}

function listConstructionNotes(fitting: ResolvedFitting, locale: SizeLocale): string[] {
  const { t } = locale;
  const { type, shape, seam, cappedEnd, offsetDirection } = fitting;
  const heightTaper = computeTaper(fitting, 'height');
  const describeLength = (name: Message, inches: number | null): string[] =>
    inches === null
      ? []
      : [formatFact({ label: t(name), value: formatLength(inches, locale) }, locale)];

  switch (type) {
    case 'rectangularElbow':
      return [
        t(
          fitting.throat === 'square'
            ? describeSquareThroat(fitting)
            : describeRadiusThroat(fitting, locale),
        ),
        ...(fitting.heightIn === fitting.outHeightIn
          ? []
          : [describeTaper(depthSteps, heightTaper, locale)]),
      ];
    case 'roundElbow':
      return [
        t(
          msg`Centreline radius ${{ radius: formatLength(fitting.radiusIn, locale) }}, gores to shop standard`,
        ),
      ];
    case 'transition':
    case 'reducer':
    case 'squareToRound':
      return shape === 'round'
        ? [describeTaper(diameterSteps, heightTaper, locale)]
        : [
            describeTaper(widthSteps, computeTaper(fitting, 'width'), locale),
            describeTaper(heightSteps, heightTaper, locale),
            ...describeLength(msg`Collar, within the length`, fitting.collarIn),
          ];
    case 'offset':
      if (offsetDirection) {
        const shift = formatShift(fitting.offsetIn, offsetDirection, locale);
        return [t(msg`Outlet moves ${shift}, same edge to same edge`)];
      }
      return fitting.offsetAxis === 'width'
        ? [t(msg`Offset across the width, same edge to same edge`)]
        : [t(msg`Offset across the height, same edge to same edge`)];
    case 'endCap':
    case 'straightDuct':
      return [];
    case 'tee':
      return shape === 'round'
        ? [t(msg`Branch at 90°, centred on the run’s axis`)]
        : [t(msg`Branch at 90°, centred on the run’s height`)];
    case 'roundPipe':
      return [
        formatFact(
          { label: t(msg`Seam`), value: t(seam ? seamLabels[seam] : msg`shop standard`) },
          locale,
        ),
      ];
    case 'shoeTap':
      return [
        ...describeLength(msg`Lead-in, facing upstream`, fitting.leadIn),
        ...describeLength(msg`Flange`, fitting.flangeIn),
      ];
    case 'plenum':
      return cappedEnd ? [t(capMessages[cappedEnd])] : [];
    case 'drainPan':
      return [...describeLength(msg`Hem`, fitting.hemIn), ...listDrainNotes(fitting, locale)];
  }
}

/** How a valid fitting is built: a line for each fact that its main sizes omit, then its defaults. */
export function describeConstruction(fitting: Fitting, locale: SizeLocale): string[] {
  const notes = listConstructionNotes(resolveFitting(fitting), locale);
  const assumptions = listAssumptions(fitting, locale).join('; ');
  return assumptions ? [...notes, locale.t(msg`Assumed: ${assumptions}`)] : notes;
}
