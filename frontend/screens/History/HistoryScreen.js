import { StackScreen } from '../../components/StackScreen';

export function HistoryScreen() {
  return <StackScreen title="History" />;
}
