import { StackScreen } from '../../components/StackScreen';

export function WidgetsScreen() {
  return <StackScreen title="Widgets" />;
}
