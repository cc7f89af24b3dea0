import { isDisabled } from '../driver/accessibility';
import type { DeviceSettings } from '../host/DeviceSettings';
import { getTextContent, listAncestors, type NativeView } from '../host/NativeView';
import { bundledFontFamilies } from '../layout/fontMetrics';
import { layOutText } from '../layout/textLayout';
import { tolerance } from './overflowDefects';

const minContrastRatio = 4.5;
const programmingErrorPattern =
  /is not (defined|a function|a constructor)|Cannot read propert|\b(undefined|NaN)\b|\[object \w+\]/;

/** Reports an exception that the app caught and showed, or a value that it failed to format. */
export function findContentDefects(view: NativeView): string[] {
  return programmingErrorPattern.test(getTextContent(view)) ? ['shows a programming error'] : [];
}

/** Reports text that does not fit in its own frame. */
export function findTextFitDefects(view: NativeView, { fontScale }: DeviceSettings): string[] {
  const { top, right, bottom, left } = view.contentInsets;
  const width = view.frame.width - left - right;
  if (width <= tolerance) {
    return ['is collapsed to no width'];
  }
  const { height, splitWords } = layOutText(view, width, fontScale);
  const clippedHeight = height - (view.frame.height - top - bottom);
  return [
    ...(clippedHeight > tolerance ? [`is clipped by ${Math.round(clippedHeight)}`] : []),
    // An e-mail address has nowhere better to break.
    ...splitWords.filter(word => !word.includes('@')).map(word => `wraps inside "${word}"`),
  ];
}

/** Returns `[alpha, red, green, blue]`. Android's integers are signed, and iOS's are unsigned. */
function getChannels(color: number): number[] {
  const bytes = new DataView(new ArrayBuffer(4));
  bytes.setUint32(0, color);
  return [...new Uint8Array(bytes.buffer)];
}

/** WCAG 2's relative luminance. */
function getLuminance(color: number): number {
  const [, red = 0, green = 0, blue = 0] = getChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Reports text that lost its theme, as a class does outside the root that defines its token. */
export function findTextStyleDefects(view: NativeView): string[] {
  const { color, fontFamily = 'the system font' } = view.props;
  if (!bundledFontFamilies.includes(fontFamily)) {
    return [`uses ${fontFamily}, which is not bundled`];
  }
  if (color === undefined) {
    return ['has no colour'];
  }
  const layers = [view, ...listAncestors(view)];
  const background = layers
    .map(layer => layer.props.backgroundColor ?? 0)
    .find(layerColor => getChannels(layerColor)[0] === 255);
  if (background === undefined || layers.some(isDisabled)) {
    return [];
  }
  const luminances = [color, background].map(each => getLuminance(each) + 0.05);
  const ratio = Math.max(...luminances) / Math.min(...luminances);
  return ratio < minContrastRatio ? [`has a contrast ratio of ${ratio.toFixed(1)}`] : [];
}
