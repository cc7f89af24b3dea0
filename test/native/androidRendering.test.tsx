import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { DrawingView } from '../../src/components';

const pageWidth = 612;
const capturePixelWidth = 1700;

/** React Native's TextAttributeProps.kt rounds up, in 32-bit floats, before any transform. */
function getRenderedFontPixels(style, pixelRatio) {
  const { fontSize, transform = [{ scale: 1 }] } = StyleSheet.flatten(style);
  return Math.ceil(Math.fround(Math.fround(fontSize) * pixelRatio)) * transform[0].scale;
}

afterEach(() => jest.restoreAllMocks());

describe.each([2, 2.625, 2.75, 3.5])('on Android at pixel ratio %d', pixelRatio => {
  test.each([8.5, 9, 10, 10.5])('a %d pt label is rendered at its exact size', size => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const label = { text: 'Total', x: 0, y: 0, size, colour: '#000000' };
    const drawing = { width: pageWidth, height: 792, paths: [], labels: [label] };

    render(<DrawingView drawing={drawing} width={capturePixelWidth / pixelRatio} />);

    const renderedPixels = getRenderedFontPixels(screen.getByText('Total').props.style, pixelRatio);
    expect(renderedPixels).toBeCloseTo((size * capturePixelWidth) / pageWidth);
  });
});
