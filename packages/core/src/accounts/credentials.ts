import { z } from 'zod';
import { userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MIN = 30;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address, such as name@example.com.'));

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`,
  );

/** Any non-empty password is checked, so that a short one is refused like any other wrong one. */
export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const authResultSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type AuthResult = z.infer<typeof authResultSchema>;
