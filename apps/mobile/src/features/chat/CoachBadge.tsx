import type { Role } from '@muster/core/accounts/user';
import { Badge } from '../../components/ui/Badge';

export function CoachBadge({ userRole }: { userRole: Role | null | undefined }) {
  return userRole === 'coach' ? <Badge label="Coach" tone="info" /> : null;
}
