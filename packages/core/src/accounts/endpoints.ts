import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { instantSchema, uuidSchema } from '../lib/schemas';
import {
  authResultSchema,
  credentialsSchema,
  emailCodeSchema,
  emailSchema,
  passwordSchema,
} from './credentials';
import { profileChangesSchema, profileSchema, userSchema } from './user';

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const signUpEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/signup',
  summary: 'Create an account',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: passwordSchema,
    displayName: profileSchema.shape.displayName.optional(),
  }),
  response: authResultSchema,
  statuses: [201],
});

export const logInEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in with a password',
  access: 'public',
  body: credentialsSchema,
  response: authResultSchema,
});

export const refreshEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token, which stays valid until a successor is used',
  access: 'public',
  body: refreshTokenBodySchema,
  response: authResultSchema,
});

export const logOutEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/logout',
  summary: 'Revoke the session of a refresh token',
  access: 'public',
  body: refreshTokenBodySchema,
});

export const requestPasswordResetEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/reset/code',
  summary: 'Mail a reset code; the reply is the same whether or not the account exists',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const resetPasswordEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/reset',
  summary: 'Set a password with a mailed code, revoke every session and start a new one',
  access: 'public',
  body: z.object({ email: emailSchema, code: emailCodeSchema, password: passwordSchema }),
  response: authResultSchema,
});

export const getMeEndpoint = defineEndpoint({
  method: 'get',
  path: '/me',
  summary: 'Get the signed-in user',
  access: 'user',
  response: userSchema,
});

export const updateMeEndpoint = defineEndpoint({
  method: 'patch',
  path: '/me',
  summary: 'Change profile fields; a repeated `writeId` changes nothing',
  access: 'user',
  body: profileChangesSchema.extend({ writeId: uuidSchema.optional() }),
  response: userSchema,
});

export const deleteMeEndpoint = defineEndpoint({
  method: 'delete',
  path: '/me',
  summary: 'Delete the account and all of its data',
  access: 'user',
});

export const changePasswordEndpoint = defineEndpoint({
  method: 'post',
  path: '/me/password',
  summary: 'Change the password and revoke every other session',
  access: 'user',
  body: z.object({
    currentPassword: credentialsSchema.shape.password,
    newPassword: passwordSchema,
  }),
});

export const requestVerificationEndpoint = defineEndpoint({
  method: 'post',
  path: '/me/verification/code',
  summary: 'Mail a new code for verifying the address',
  access: 'user',
});

export const verifyEmailEndpoint = defineEndpoint({
  method: 'post',
  path: '/me/verification',
  summary: 'Verify the address with a mailed code',
  access: 'user',
  body: z.object({ code: emailCodeSchema }),
});

export const redeemReceiptEndpoint = defineEndpoint({
  method: 'post',
  path: '/me/purchases',
  summary: 'Verify a store receipt and extend the subscription; a repeat changes nothing',
  access: 'user',
  body: z.object({ receipt: z.string().min(1) }),
});

export const exportAccountEndpoint = defineEndpoint({
  method: 'get',
  path: '/me/export',
  summary: 'Get everything stored about the user, except credentials',
  access: 'user',
  response: z.object({
    exportedAt: instantSchema,
    user: userSchema,
    data: z.record(z.string(), z.array(z.unknown())),
  }),
});

export const exportLogsEndpoint = defineEndpoint({
  method: 'get',
  path: '/me/export/logs',
  summary: 'Get every log as CSV text, with one row for each set',
  access: 'user',
  response: z.object({ csv: z.string() }),
});
