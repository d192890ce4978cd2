const { palette, radii, measures, typeScale, fontFaces } = require('./src/shared/theme/tokens');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));
const px = (points) => `${points}px`;
// Only type is in rem, so the browser's text size grows the text alone, as a phone's does.
const inBrowser = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const type = (points, most) =>
  inBrowser ? `min(${points / 16}rem, ${px(points * most)})` : px(points);
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 20, 24];

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...palette, transparent: 'transparent' },
    spacing: {
      ...Object.fromEntries(steps.map((step) => [step, px(step * 4)])),
      ...mapValues(measures, px),
      px: '1px',
    },
    borderRadius: { ...mapValues(radii, px), full: '9999px' },
    fontSize: mapValues(typeScale, ([size, line, most]) => [type(size, most), type(line, most)]),
    extend: { fontFamily: mapValues(fontFaces, (face) => [face, 'sans-serif']) },
  },
};
