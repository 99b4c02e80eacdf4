import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { authResultSchema } from './credentials';

/**
 * The app route that the relay returns to. It must not start with "app": expo-router strips the
 * base URL `/app` from an incoming link as a plain prefix.
 */
export const APPLE_RETURN_PATH = 'sign-in-return';

/** The `error` that Apple posts, and the relay passes on, when the user cancels. */
export const APPLE_CANCELLED_ERROR = 'user_cancelled_authorize';

export const oauthStateSchema = z.string().regex(/^[\w-]{1,200}$/);

export const getSignInMethodsEndpoint = defineEndpoint({
  method: 'get',
  path: '/auth/methods',
  summary: 'Tell which optional sign-in methods this server has settings for',
  access: 'public',
  response: z.object({ apple: z.boolean() }),
});

export const appleAuthorizeEndpoint = defineEndpoint({
  method: 'get',
  path: '/auth/apple/authorize',
  summary: 'Redirect a browser to Apple; `nonce` is the SHA-256 of a secret that the app keeps',
  access: 'public',
  query: z.object({
    redirect_uri: z.string().max(500),
    state: oauthStateSchema,
    nonce: z.string().regex(/^[\da-f]{64}$/),
  }),
  response: 'raw',
  statuses: [303],
});

export const appleCallbackEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/apple/callback',
  summary: "Take Apple's form post and redirect to the app with the identity token",
  access: 'public',
  body: 'binary',
  response: 'raw',
  statuses: [303],
});

export const appleSignInEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/apple',
  summary: 'Exchange an Apple identity token and the secret of its nonce for a session',
  access: 'public',
  body: z.object({ identityToken: z.string().max(10_000), nonceSecret: z.string().max(200) }),
  response: authResultSchema,
});
export type AppleCredentials = z.infer<typeof appleSignInEndpoint.body>;
