import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../styles/theme';

/** Decorative: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', color }) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme[tone]} />;
});
