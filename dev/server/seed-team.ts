import { randomUUID } from 'node:crypto';
import { formatJoinCode } from '@muster/core/chat/room';
import type { Database } from '@muster/db/client';
import { messages, rooms } from '@muster/db/schema/chat';
import { users } from '@muster/db/schema/users';
import { setMessagePinned } from '@muster/server/chat/moderation';
import { sendMessage } from '@muster/server/chat/send-message';
import { createTeam, generateJoinCode } from '@muster/server/chat/teams';
import dayjs from 'dayjs';
import { eq, inArray } from 'drizzle-orm';
import { TEST_LOGINS } from './seed';

const TEAM_NAME = 'Ruck Team';

interface SampleMessage {
  /** The local part of a test login's address. */
  login: string;
  ageMin: number;
  text: string;
  /** Quotes the previous message. */
  isReply?: boolean;
  isPinned?: boolean;
}

const CONVERSATION: SampleMessage[] = [
  {
    login: 'coach',
    ageMin: 1620,
    text: 'The long ruck starts at 06:00 on Saturday. Bring two litres of water and a headlamp.',
  },
  { login: 'green', ageMin: 1590, text: 'I will be there.' },
  { login: 'amber', ageMin: 1530, text: 'What ruck weight should we carry this week?' },
  {
    login: 'coach',
    ageMin: 1515,
    text: 'Carry what your plan shows, and weigh the pack before you add water.',
    isReply: true,
    isPinned: true,
  },
  {
    login: 'red',
    ageMin: 95,
    text: 'Night shift, four hours of sleep. Muster swapped my session for recovery.',
  },
  {
    login: 'coach',
    ageMin: 80,
    text: 'Take it. The session will still be there tomorrow.',
    isReply: true,
  },
  { login: 'no-wearable', ageMin: 25, text: 'Is anyone rucking the hill loop this evening?' },
  { login: 'no-wearable', ageMin: 24, text: 'Easy pace, about an hour.' },
];

async function seedConversation(
  db: Database,
  roomId: string,
  members: (typeof users.$inferSelect)[],
) {
  let previousId: string | undefined;
  for (const { login, ageMin, text, isReply, isPinned } of CONVERSATION) {
    const sender = members.find(({ email }) => email.startsWith(`${login}@`));
    if (!sender) throw new Error(`No test login has the local part "${login}".`);

    const id = randomUUID();
    await sendMessage(db, sender.id, {
      id,
      roomId,
      text,
      replyToId: isReply ? previousId : undefined,
    });
    const createdAt = dayjs().subtract(ageMin, 'minute').toDate();
    await db.update(messages).set({ createdAt }).where(eq(messages.id, id));
    if (isPinned) await setMessagePinned(db, sender, id, true);
    previousId = id;
  }
}

/** Creates the test logins' team unless it exists. Returns its formatted join code. */
export async function seedTeam(db: Database): Promise<string> {
  const [existing] = await db.select().from(rooms).where(eq(rooms.name, TEAM_NAME));
  if (existing) {
    const joinCode = existing.joinCode ?? generateJoinCode();
    await db.update(rooms).set({ joinCode }).where(eq(rooms.id, existing.id));
    return formatJoinCode(joinCode);
  }

  const emails = TEST_LOGINS.map(({ email }) => email);
  const members = await db.select().from(users).where(inArray(users.email, emails));
  const team = await createTeam(
    db,
    TEAM_NAME,
    members.map(({ id }) => id),
  );
  await seedConversation(db, team.id, members);
  return formatJoinCode(team.joinCode);
}
