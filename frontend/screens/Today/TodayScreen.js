import { useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { TabBody, TabScreen, TabScrollView } from '../../components/TabScreen';
import { useActions } from '../../stores/hooks';
import { useTheme } from '../../styles/theme';
import { useLayout } from '../../styles/useLayout';
import { AdviceCard } from './AdviceCard';
import { ConditionsPanel } from './ConditionsPanel';
import { DayPlanCard } from './DayPlanCard';
import { LastSessionCard } from './SessionSummary';
import { SourceCredit } from './SourceCredit';
import { TimerHero } from './TimerHero';
import { TodayBanners } from './TodayBanners';
import { UvCard } from './UvCard';

export function TodayScreen() {
  const theme = useTheme();
  const { hasTwoColumns } = useLayout();
  const { refreshUv } = useActions();
  const [isPulling, setIsPulling] = useState(false);

  async function handlePull() {
    setIsPulling(true);
    await refreshUv();
    setIsPulling(false);
  }

  return (
    <TabScreen>
      <TabScrollView
        contentStyle={hasTwoColumns && styles.columns}
        refreshControl={
          <RefreshControl refreshing={isPulling} tintColor={theme.primary} onRefresh={handlePull} />
        }
      >
        <View style={hasTwoColumns && styles.heroColumn}>
          <TimerHero />
        </View>
        <TabBody style={hasTwoColumns && styles.detailColumn}>
          <TodayBanners />
          <UvCard />
          <ConditionsPanel />
          <LastSessionCard />
          <DayPlanCard />
          <AdviceCard />
          <SourceCredit />
        </TabBody>
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  heroColumn: {
    width: 420,
    alignSelf: 'flex-start',
    ...Platform.select({ web: { position: 'sticky', top: 24 } }),
  },
  detailColumn: { flex: 1 },
});
