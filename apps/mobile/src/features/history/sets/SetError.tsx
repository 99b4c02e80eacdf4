import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/use-announcement';

export function SetError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="redText">
      {message}
    </Text>
  );
}
