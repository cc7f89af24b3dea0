const { day } = require('./src/theme/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  // Each weight of Inter is its own family, so `font-bold` picks a file and never a faux bold.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // Under `extend`, since NativeWind's phone preset extends `sans` to the system font.
      fontFamily: {
        sans: ['Inter-Regular'],
        medium: ['Inter-Medium'],
        semibold: ['Inter-SemiBold'],
        bold: ['Inter-Bold'],
      },
      colors: Object.fromEntries(
        Object.keys(day).map(token => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
  },
};
