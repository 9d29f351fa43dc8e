const path = require('node:path');

const { colors, fontFamilies, GUTTER, radii, tones, typeScale } = require('./constants/theme.ts');

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components,device}/**/*.tsx').replaceAll(path.sep, '/')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings select a font family instead; see fontFamilies.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: {
        ...colors,
        ...mapValues(tones, ({ fill, text, tint }) => ({ DEFAULT: fill, text, tint })),
      },
      fontFamily: mapValues(fontFamilies, (family) => [family]),
      fontSize: mapValues(typeScale, ({ size, lineHeight, letterSpacing }) => [
        `${size}px`,
        { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` },
      ]),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      spacing: { gutter: `${GUTTER}px` },
    },
  },
};
