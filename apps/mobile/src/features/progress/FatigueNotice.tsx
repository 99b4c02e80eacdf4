import { router } from 'expo-router';
import { Column } from '../../components/ui/Column';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../store/hooks';
import { FATIGUE_TITLE, describeAdvice, describeSigns } from './fatigue-descriptions';
import { selectFatigue } from './selectors';

export function FatigueNotice() {
  const fatigue = useAppSelector(selectFatigue);
  if (!fatigue.isFatigued) return null;

  return (
    <Touchable
      accessibilityHint="Opens your recovery trends"
      onPress={() => router.navigate('/progress?section=recovery')}
    >
      <Notice tone="amber" title={FATIGUE_TITLE} message={describeAdvice(fatigue)}>
        <Row>
          <Column fill>
            {describeSigns(fatigue).map((sentence) => (
              <Text key={sentence} variant="small" color="muted">
                {sentence}
              </Text>
            ))}
          </Column>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Notice>
    </Touchable>
  );
}
