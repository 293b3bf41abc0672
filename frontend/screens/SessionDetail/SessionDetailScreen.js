import { StackScreen } from '../../components/StackScreen';

export function SessionDetailScreen() {
  return <StackScreen title="SessionDetail" />;
}
