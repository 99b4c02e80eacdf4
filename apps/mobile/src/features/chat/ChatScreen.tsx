import { Screen } from '../../components/ui/Screen';

export function ChatScreen() {
  return <Screen title="Chat">{null}</Screen>;
}
