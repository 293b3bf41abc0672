import { Switch } from 'react-native';
import { palette } from '../styles/palette';
import { useTheme } from '../styles/theme';

export function SwitchIndicator({ value }) {
  const theme = useTheme();
  return (
    <Switch
      value={value}
      thumbColor={palette.white}
      trackColor={{ false: theme.controlBorder, true: theme.chartProtected }}
    />
  );
}
