import { formatCount, getLocalDate } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { formatDayHeading } from '../../components/dateFormats';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader, TabScreen, TabScrollView, useTabStyles } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useHistory } from '../../components/useHistory';
import { selectAllSessions } from '../../stores/historySelectors';
import { useAppState, useFeature } from '../../stores/hooks';
import { LockedHistory } from './LockedHistory';
import { SessionRow } from './SessionRow';

// A day with one session takes three list items: heading, row and an empty footer.
const INITIAL_ITEM_COUNT = 17;
const WINDOW_SIZE_VIEWPORTS = 7;

function Header({ subtitle }) {
  return (
    <TabHeader style={styles.header}>
      <Text variant="title" headingLevel={1}>
        History
      </Text>
      <Text tone="textSecondary">{subtitle}</Text>
    </TabHeader>
  );
}

function SessionList() {
  const navigation = useNavigation();
  const tabStyles = useTabStyles();
  const { historyDays, placeholder } = useHistory();
  const sessionCount = useAppState((state) => selectAllSessions(state)?.length);
  const today = useAppState(({ now }) => getLocalDate(now));
  const sections = useMemo(
    () => historyDays?.map(({ date, sessions }) => ({ key: date, data: sessions })) ?? [],
    [historyDays],
  );

  // A list that mounts without items starts with an empty window, and only a deferred update extends it.
  if (sections.length === 0) {
    return (
      <TabScrollView>
        <Header subtitle="Kept on this device" />
        {placeholder ?? (
          <EmptyState
            icon="time-outline"
            title="No sessions yet"
            message="Every timer you start is kept here, with each application and any time unprotected."
            action={{ label: 'Start a timer', onPress: () => navigation.navigate('Apply') }}
          />
        )}
      </TabScrollView>
    );
  }

  return (
    <SectionList
      testID="session-list"
      sections={sections}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE_VIEWPORTS}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[tabStyles.content, styles.list]}
      ListHeaderComponent={<Header subtitle={`${formatCount(sessionCount, 'session')} on this device`} />}
      renderSectionHeader={({ section }) => (
        <View style={[tabStyles.body, styles.dayHeading]}>
          <Text variant="badge" tone="textSecondary" headingLevel={2}>
            {formatDayHeading(section.key, today)}
          </Text>
        </View>
      )}
      renderItem={({ item }) => (
        <View style={[tabStyles.body, styles.item]}>
          <SessionRow session={item} />
        </View>
      )}
    />
  );
}

export function HistoryScreen() {
  const hasHistory = useFeature('history');
  return (
    <TabScreen>
      {hasHistory ? (
        <SessionList />
      ) : (
        <TabScrollView>
          <Header subtitle="Part of Noonring Plus" />
          <LockedHistory next="History" />
        </TabScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingBottom: 22 },
  // A virtualized list does not account for gaps between its items.
  list: { gap: 0 },
  dayHeading: { paddingTop: 16 },
  item: { paddingTop: 8 },
});
