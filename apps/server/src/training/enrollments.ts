import type { Enrollment } from '@muster/core/training/enrollment';
import { listRecords, putRecords } from '../sync/records';
import type { UserWrite } from '../sync/user-write';

/** The last active enrollment to arrive stays active, and any other is paused. */
export async function putEnrollments(write: UserWrite, received: Enrollment[]): Promise<void> {
  const active = received.findLast((enrollment) => enrollment.status === 'active');
  if (!active) return putRecords(write, 'enrollments', received);

  const stored = await listRecords(write.tx, write.userId, 'enrollments');
  const others = [...stored, ...received]
    .filter((enrollment) => enrollment.id !== active.id)
    .map((other): Enrollment =>
      other.status === 'active' ? { ...other, status: 'paused' } : other,
    );

  // Two statements, because the unique index allows one active enrollment at any moment.
  await putRecords(write, 'enrollments', others);
  await putRecords(write, 'enrollments', [active]);
}
