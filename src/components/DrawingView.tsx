import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { labelLeading, type Drawing, type DrawnLabel, type DrawnPath } from '../domain/Drawing';
import { textWidth } from '../domain/services/textWidth';
import { typefaces } from '../theme';

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  label: {
    position: 'absolute',
    includeFontPadding: false,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});

const PathShape = memo(function PathShapeView({
  d,
  stroke,
  fill = 'none',
  width = 1,
  dash,
  round,
  transform,
}: DrawnPath): ReactElement {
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

/** React Native's own Text, since svg's breaks Arabic on Android. */
function LabelLine({ label, scale }: { label: DrawnLabel; scale: number }): ReactElement {
  const { text, x, y, size, bold, colour } = label;
  // The slack keeps a line that runs wider than measured from wrapping.
  const width = (textWidth(text, size, bold) * 1.25 + size * 2) * scale;
  const place = { left: x * scale, top: y * scale, width };
  const face = {
    color: colour,
    fontFamily: bold ? typefaces.bold : typefaces.regular,
    fontSize: size * scale,
    lineHeight: size * labelLeading * scale,
  };
  return (
    <Text allowFontScaling={false} style={[styles.label, place, face]}>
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
          <PathShape key={index} {...path} />
        ))}
      </Svg>
      {drawing.labels.map((label, index) => (
        <LabelLine key={index} label={label} scale={scale} />
      ))}
    </View>
  );
});
