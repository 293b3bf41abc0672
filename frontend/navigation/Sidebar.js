import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { gradientTheme } from '../styles/theme';
import { openTab, TABS } from './tabs';

export function Sidebar({ navigation, selectedTab }) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient name="sidebar" role="navigation" style={[styles.sidebar, { paddingTop: insets.top + 24 }]}>
      <View style={styles.brand}>
        <Logo size={40} />
        <Text variant="subtitle" allowFontScaling={false} style={styles.name}>
          Noonring
        </Text>
      </View>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {TABS.map(({ name, icon }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === selectedTab}
            style={[styles.tab, name === selectedTab && styles.selectedTab]}
            onPress={() => openTab(navigation, name)}
          >
            <Icon name={icon} />
            <Text variant="label">{name}</Text>
          </Touchable>
        ))}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 250, gap: 32, paddingHorizontal: 12 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
  name: { fontSize: 24, lineHeight: 30 },
  tabs: { gap: 10 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingHorizontal: 18,
    borderRadius: 12,
  },
  selectedTab: { backgroundColor: gradientTheme.border },
});
