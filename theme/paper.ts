import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

const { surface } = colors;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.plain, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.action,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.action,
    secondary: colors.secondary,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.action,
    tertiary: colors.action,
    tertiaryContainer: colors.tint,
    onTertiaryContainer: colors.action,
    background: colors.page,
    onBackground: colors.ink,
    surface,
    onSurface: colors.ink,
    surfaceVariant: colors.line,
    onSurfaceVariant: colors.secondary,
    outline: colors.faint,
    outlineVariant: colors.line,
    error: colors.danger,
    inverseSurface: colors.ink,
    inverseOnSurface: surface,
    inversePrimary: colors.tint,
    backdrop: 'rgba(0, 0, 0, 0.5)',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};
