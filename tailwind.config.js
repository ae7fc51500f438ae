const { colors, fonts, fontSizes } = require('./src/shared/theme/tokens');

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      fontFamily: fonts,
      fontSize: fontSizes,
      borderRadius: { card: '16px', bubble: '20px', tail: '4px' },
    },
  },
};
