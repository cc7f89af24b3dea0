import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { labelLeading, type Drawing, type DrawnLabel, type DrawnPath } from '../domain/Drawing';
import { getTextDirection } from '../domain/services/textDirection';
import { textWidth } from '../domain/services/textWidth';
import { typefaces } from '../theme';

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  label: { position: 'absolute', includeFontPadding: false },
  ltr: { writingDirection: 'ltr', textAlign: 'left', transformOrigin: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right', transformOrigin: 'right' },
});

const PathShape = memo(function PathShapeView({ path }: { path: DrawnPath }): ReactElement {
  const { d, stroke, fill = 'none', width = 1, dash, round, transform } = path;
  return (
    <Path
      d={d}
      transform={transform}
      stroke={stroke}
      fill={fill}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap={round ? 'round' : 'butt'}
      strokeLinejoin={round ? 'round' : 'miter'}
    />
  );
});

/**
 * Android rounds `fontSize` up to whole pixels, which would make a line wider than its layout.
 * There the text is set at the rounded size and scaled back to the exact one.
 */
function buildFontSizeStyle(fontSize: number): TextStyle {
  if (Platform.OS !== 'android') {
    return { fontSize };
  }
  const exactPixels = fontSize * PixelRatio.get();
  const roundedPixels = Math.ceil(exactPixels);
  return {
    // Half a pixel less, so that a floating-point error cannot round it up a second time.
    fontSize: (roundedPixels - 0.5) / PixelRatio.get(),
    transform: [{ scale: exactPixels / roundedPixels }],
  };
}

/** React Native's own Text, since svg's breaks Arabic on Android. */
function LabelLine({ label, scale }: { label: DrawnLabel; scale: number }): ReactElement {
  const { text, x, y, size, bold, colour } = label;
  const direction = getTextDirection(text);
  const measuredWidth = textWidth(text, size, bold);
  // Slack at the line's end keeps it from wrapping if it runs wider than measured.
  const slack = measuredWidth * 0.25 + size * 2;
  const left = direction === 'rtl' ? x - slack : x;
  const bounds = { left: left * scale, top: y * scale, width: (measuredWidth + slack) * scale };
  const face = {
    color: colour,
    fontFamily: bold ? typefaces.bold : typefaces.regular,
    ...buildFontSizeStyle(size * scale),
    lineHeight: size * labelLeading * scale,
  };
  return (
    <Text allowFontScaling={false} style={[styles.label, styles[direction], bounds, face]}>
      {text}
    </Text>
  );
}

/** Draws plain geometry at `width`, in proportion: on screen and on the PDF's page alike. */
export const DrawingView = memo(function ScaledDrawing({
  drawing,
  width,
}: {
  drawing: Drawing;
  width: number;
}): ReactElement {
  const scale = width / drawing.width;
  const height = drawing.height * scale;
  return (
    <View style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {drawing.paths.map((path, index) => (
          <PathShape key={path.id ?? index} path={path} />
        ))}
      </Svg>
      {drawing.labels.map((label, index) => (
        <LabelLine key={index} label={label} scale={scale} />
      ))}
    </View>
  );
});
