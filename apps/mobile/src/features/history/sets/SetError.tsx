import { Text } from '../../../components/ui/Text';

export function SetError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="redText">
      {message}
    </Text>
  );
}
