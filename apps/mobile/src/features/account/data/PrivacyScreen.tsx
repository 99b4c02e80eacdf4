import { goBack } from '../../../components/navigation';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';

const SECTIONS = [
  {
    title: 'Never your location',
    text: 'Muster does not ask where you are. It keeps no routes from your watch, and removes the position from every photo that you send.',
  },
  {
    title: 'What is stored',
    text: 'Your e-mail address and profile; the sleep, heart and activity figures that you connect, import or enter; your workouts, maxes and meals; your messages and photos; and how long your subscription runs. They are kept on this phone and on the Muster server that you sign in to.',
  },
  {
    title: 'Who can see it',
    text: 'People in your rooms see your name and what you post there. Coaches and teammates cannot see your readiness, health figures or logs. Whoever runs the server can reach its database, messages included. Muster has no advertising.',
  },
  {
    title: 'Other companies',
    text: 'Apple, WHOOP or Garmin knows that you use Muster if you connect it. If the app fails, a report may go to Google’s Crashlytics with the kind of error, your phone’s model and a random number for this installation. It holds no health figures, messages or sign-in details.',
  },
  {
    title: 'You are in charge',
    text: 'You can export everything or delete your account at any time, with or without a subscription. Deleting removes your data from the server at once and ends Muster’s access to your Apple sign-in, WHOOP and Garmin. Backups of the server last until whoever runs it replaces them.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen eyebrow="Your data" title="Privacy" onBack={goBack}>
      {SECTIONS.map(({ title, text }) => (
        <Card key={title} gap="xs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
