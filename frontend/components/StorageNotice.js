import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useAppState } from '../stores/hooks';
import { useTheme } from '../styles/theme';
import { Banner } from './Banner';

/** A strip below every screen for as long as a write has not reached storage. */
export function StorageNotice() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { retryWrites } = useActions();
  if (!useAppState(({ hasUnsavedChanges }) => hasUnsavedChanges)) return null;
  return (
    <View
      style={[
        styles.strip,
        {
          backgroundColor: theme.warningBackground,
          borderColor: theme.warning,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Banner
        message="Your latest changes aren’t saved. Free some storage before you close Noonring."
        action={{ label: 'Save again', onPress: retryWrites }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1 },
});
