import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../styles/palette';
import { gradientTheme, SurfaceThemeContext } from '../styles/theme';

/** `name` is a key of `gradients`. Text, icons and buttons inside take the light-on-dark colours. */
export function Gradient({ name = 'hero', ...props }) {
  return (
    <SurfaceThemeContext value={gradientTheme}>
      <LinearGradient colors={gradients[name]} {...props} />
    </SurfaceThemeContext>
  );
}
