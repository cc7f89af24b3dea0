import { msg } from '@lingui/core/macro';
import { formatDecimal, type Message } from '../../../domain/locale';
import type { Fitting } from './Fitting';
import { formatLength, type SizeLocale } from './lengths';
import { minDefaultLeadIn } from './resolveFitting';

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

/** Each default of the fitting's type: its phrase if it was taken, or else a falsy value. */
function listDefaults(fitting: Fitting, locale: SizeLocale): (Message | false | undefined)[] {
  const outletSide = getDefaultedOutletSide(fitting);
  const isBlank = (key: keyof Fitting): boolean => fitting[key] === null;

  switch (fitting.type) {
    case 'rectangularElbow':
      return [
        outletSide && outletAssumptions[outletSide],
        fitting.throat === 'radius' && isBlank('radiusIn') && msg`throat radius = width`,
      ];
    case 'roundElbow':
      return [
        isBlank('radiusIn') &&
          msg`centreline radius = ${{ factor: formatDecimal(1.5, locale) }} × diameter`,
      ];
    case 'tee':
      return [
        outletSide && branchAssumptions[outletSide],
        isBlank('offsetIn') && msg`branch at middle of run`,
      ];
    case 'squareToRound':
      return [isBlank('collarIn') && msg`collar to shop standard, within the length`];
    case 'shoeTap':
      return [
        isBlank('leadIn') &&
          msg`lead-in = 1/4 of the width, at least ${{ minimum: formatLength(minDefaultLeadIn, locale) }}`,
        isBlank('flangeIn') && msg`flange to shop standard`,
      ];
    case 'plenum':
      return [isBlank('cappedEnd') && msg`both ends open`];
    case 'drainPan':
      return [
        isBlank('hemIn') && msg`no hem`,
        isBlank('drainSide')
          ? msg`no drain`
          : isBlank('drainOffsetIn') && msg`drain centred on its side`,
      ];
    default:
      return [];
  }
}

/** One phrase for each blank field that took a default. */
export const listAssumptions = (fitting: Fitting, locale: SizeLocale): string[] =>
  listDefaults(fitting, locale).flatMap(message => (message ? [locale.t(message)] : []));
