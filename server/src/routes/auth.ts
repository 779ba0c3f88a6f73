import {
  CredentialsSchema,
  LinkTokenSchema,
  RefreshTokenInputSchema,
  SignInLinkInputSchema,
  SignInResultSchema,
  TokenPairSchema,
} from '../schemas/auth.ts';
import { refreshSession, signOut } from '../services/auth/sessions.ts';
import { requestSignInLink, signInWithLink } from '../services/auth/signInLinks.ts';
import { signInWithPassword } from '../services/auth/signInWithPassword.ts';
import { defineRoute } from './defineRoute.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'signIn',
    summary: 'Signs in with email and password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: CredentialsSchema,
    response: SignInResultSchema,
    handler: ({ context, body }) => signInWithPassword(context, body),
  }),
  defineRoute({
    operationId: 'requestSignInLink',
    summary: 'Emails a single-use sign-in link, if the address has an account',
    method: 'post',
    path: '/auth/link',
    access: 'public',
    body: SignInLinkInputSchema,
    handler: ({ context, body }) => requestSignInLink(context, body.email),
  }),
  defineRoute({
    operationId: 'signInWithLink',
    summary: "Signs in with a link's token; answers 422 `link_expired` otherwise",
    method: 'post',
    path: '/auth/link/redeem',
    access: 'public',
    body: LinkTokenSchema,
    response: SignInResultSchema,
    handler: ({ context, body }) => signInWithLink(context, body.token),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchanges a refresh token for a new pair of tokens',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: RefreshTokenInputSchema,
    response: TokenPairSchema,
    handler: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "Ends this device's session",
    method: 'post',
    path: '/auth/logout',
    access: 'public',
    body: RefreshTokenInputSchema,
    handler: ({ context, body }) => signOut(context, body.refreshToken),
  }),
];
