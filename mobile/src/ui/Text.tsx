import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from './theme';
import { fonts, typography } from './tokens';

// Display type is large already; at twice its size a single word would overflow a small phone.
const MAX_DISPLAY_SCALE = 1.3;
const MAX_BODY_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontFamily === fonts.display ? MAX_DISPLAY_SCALE : MAX_BODY_SCALE}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
