import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { uuidSchema } from '../lib/schemas';
import { authResultSchema, credentialsSchema, emailSchema, passwordSchema } from './credentials';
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
