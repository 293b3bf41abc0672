import { useState } from 'react';
import { MIN_TARGET_SIZE, radii, useSchemeTheme } from '../styles/theme';
import { textVariants } from '../styles/typography';

export function TimeInput({ label, value, onChange }) {
  const theme = useSchemeTheme();
  // The input reports an empty value while a part of the time is being retyped.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange({ target }) {
    setIsIncomplete(target.value === '');
    if (target.value) onChange(target.value);
  }

  return (
    <input
      type="time"
      required
      aria-label={label}
      value={isIncomplete ? '' : value}
      onChange={handleChange}
      onBlur={() => setIsIncomplete(false)}
      style={{
        ...textVariants.label,
        minHeight: MIN_TARGET_SIZE,
        padding: '0 14px',
        border: 0,
        borderRadius: radii.pill,
        color: theme.text,
        backgroundColor: theme.subtle,
        colorScheme: theme.isDark ? 'dark' : 'light',
      }}
    />
  );
}
