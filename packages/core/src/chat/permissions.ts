import type { User } from '../accounts/user';
import type { Message } from './message';

export type Actor = Pick<User, 'id' | 'role'>;

/** Whether `actor` may create teams, and pin, delete and manage the join code in their rooms. */
export function canModerate(actor: Actor): boolean {
  return actor.role === 'coach';
}

export function canDeleteMessage(actor: Actor, message: Pick<Message, 'senderId'>): boolean {
  return message.senderId === actor.id || canModerate(actor);
}
