import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../styles/theme';
import { textVariants } from '../styles/typography';

/** `variant` is a key of textVariants and `tone` a key of the theme. `headingLevel` marks a heading. */
export function Text({ variant = 'body', tone = 'text', color, align, headingLevel, style, ...props }) {
  const theme = useTheme();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: color ?? theme[tone] }, align && { textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(textVariants);
