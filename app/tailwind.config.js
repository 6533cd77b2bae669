const palette = require('./src/theme/palette.json');

const themed = Object.keys(palette.light).map((role) => [role, `var(--${role})`]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The theme's variables carry dark mode, so no `dark:` class is ever needed.
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(themed), ...palette.fixed },
    borderRadius: {
      none: 0,
      badge: '8px',
      field: '12px',
      card: '14px',
      sheet: '20px',
      full: '999px',
    },
    fontFamily: { regular: ['SpaceGrotesk-Medium'], strong: ['SpaceGrotesk-Bold'] },
    fontSize: {
      title: ['28px', '34px'],
      figure: ['22px', '28px'],
      heading: ['17px', '22px'],
      body: ['15px', '21px'],
      detail: ['13px', '18px'],
      label: ['12px', '16px'],
    },
  },
};
