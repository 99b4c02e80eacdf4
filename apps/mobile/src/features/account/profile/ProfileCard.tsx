import type { Profile } from '@muster/core/accounts/user';
import { formatCount, joinDetails } from '@muster/core/lib/text';
import { formatWeight } from '@muster/core/units/format';
import { formatHeight } from '@muster/core/units/height';
import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FigureRow } from '../../../components/ui/FigureRow';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { BodyFields, GOAL_LABELS, GoalFields, UNIT_LABELS } from '../ProfileFields';
import { ProfileSheet, type ProfileSection } from './ProfileSheet';

const BODY_SECTION: ProfileSection = { title: 'Body and units', Fields: BodyFields };
const GOAL_SECTION: ProfileSection = { title: 'Goal and training days', Fields: GoalFields };

export function ProfileCard({ profile }: { profile: Profile }) {
  const [openSection, setOpenSection] = useState<ProfileSection | null>(null);
  const { units } = profile;

  return (
    <Card>
      <Text variant="heading">{profile.displayName}</Text>
      <FigureRow
        figures={[
          { label: 'Weight', value: formatWeight(profile.weightKg, units) },
          { label: 'Height', value: formatHeight(profile.heightCm, units) },
          { label: 'Born', value: String(profile.birthYear) },
        ]}
      />
      <Divider />
      <ListRow
        icon="body-outline"
        title={BODY_SECTION.title}
        subtitle={UNIT_LABELS[units]}
        onPress={() => setOpenSection(BODY_SECTION)}
      />
      <ListRow
        icon="flag-outline"
        title={GOAL_SECTION.title}
        subtitle={joinDetails(
          GOAL_LABELS[profile.goal],
          `${formatCount(profile.daysPerWeek, 'day')} a week`,
        )}
        onPress={() => setOpenSection(GOAL_SECTION)}
      />
      {openSection ? (
        <ProfileSheet {...openSection} profile={profile} onClose={() => setOpenSection(null)} />
      ) : null}
    </Card>
  );
}
