import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { hideToast } from '../components/toast';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../styles/theme';
import { openTab, TABS } from './tabs';

export function BottomBar() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        { backgroundColor: theme.card, borderColor: theme.border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === route.name;
        const tone = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, { borderColor: isSelected ? theme.primary : theme.card }]}
            onPress={() => {
              hideToast();
              openTab(navigation, name);
            }}
          >
            <Icon name={icon} tone={tone} />
            <Text
              variant={isSelected ? 'badge' : 'small'}
              tone={tone}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 8, borderTopWidth: 3 },
  label: { fontSize: 12, lineHeight: 16 },
});
