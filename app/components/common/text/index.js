import { Text as NativeText } from 'react-native';

import { useTheme } from 'hooks/useTheme';

// A title is large already, and at twice its size one word no longer fits a 320 pt screen.
const MAX_FONT_SCALES = { title: 1.4, section: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant`, `color` and `font` are keys of the theme's typography, colors and fonts. */
export default function Text({ variant = 'body', color, font, style, ...textProps }) {
  const { colors, fonts, typography } = useTheme();
  const defaultColor = variant === 'secondary' ? 'textSecondary' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        font && { fontFamily: fonts[font] },
        style
      ]}
      {...textProps}
    />
  );
}
