import { StackScreen } from '../../components/StackScreen';

export function InsightsScreen() {
  return <StackScreen title="Insights" />;
}
