import type { Config } from 'tailwindcss';
import { colors, fonts } from './theme/tokens';

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, fontFamily: fonts } },
} satisfies Config;
