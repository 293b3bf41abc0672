import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useRequest } from '../../components/useRequest';
import { useActions } from '../../stores/hooks';
import { useLayout } from '../../styles/useLayout';
import { SCORE_EXPLANATION } from './messages';
import { buildReportHtml } from './report';

export function ReportCard({ week, months, canExport }) {
  const { isWide } = useLayout();
  const { exportReport } = useActions();
  const { isBusy, error, runRequest } = useRequest();
  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <View style={[styles.text, isWide && styles.wideText]}>
        <Text variant="heading" headingLevel={2}>
          About your score
        </Text>
        <Text variant="caption" tone="textSecondary">
          {SCORE_EXPLANATION}
        </Text>
        <ErrorText message={error && 'Couldn’t create the report. Try again.'} />
      </View>
      {canExport && (
        <Button
          label="Export PDF report"
          icon="document-text-outline"
          variant="outline"
          isBusy={isBusy}
          onPress={() => runRequest(() => exportReport(week.weekStart, buildReportHtml({ week, months })))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  wideCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 24, padding: 18 },
  text: { gap: 4 },
  wideText: { flex: 1, minWidth: 300 },
});
