import { StyleSheet, View } from 'react-native';
import { TabBody, TabHeader, TabScreen, TabScrollView } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useLayout } from '../../styles/useLayout';
import { AboutCard } from './AboutCard';
import { AccountCard } from './AccountCard';
import { AccountStatus } from './AccountStatus';
import { DataCard } from './DataCard';
import { DisplayCard } from './DisplayCard';
import { NotificationCards } from './NotificationCards';
import { PlusCard } from './PlusCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  const { hasTwoColumns } = useLayout();
  const columnStyle = [styles.column, hasTwoColumns && styles.half];
  return (
    <TabScreen>
      <TabScrollView>
        <TabHeader>
          <Text variant="title" headingLevel={1}>
            Settings
          </Text>
          <AccountStatus />
        </TabHeader>
        <TabBody style={[styles.column, hasTwoColumns && styles.columns]}>
          <View style={columnStyle}>
            <ProfileCard />
            <NotificationCards />
          </View>
          <View style={columnStyle}>
            <DisplayCard />
            <PlusCard />
            <DataCard />
            <AboutCard />
            <AccountCard />
          </View>
        </TabBody>
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 20 },
  column: { gap: 10 },
  half: { flex: 1 },
});
