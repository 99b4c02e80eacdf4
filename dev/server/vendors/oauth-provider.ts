import { createHash, randomUUID } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { renderConsentPage } from './consent-page';

type Params = Partial<Record<string, string>>;

interface OAuthProviderOptions<Account> {
  vendorName: string;
  authorizationPath: string;
  tokenPath: string;
  redirectUri: string;
  accessTokenLifetimeSec: number;
  isValidRequest(query: Params): boolean;
  /** `params` are those of the authorization request, or of the refresh request. */
  issuesRefreshToken(params: Params): boolean;
  createSampleAccount(): Account;
}

interface VendorAccount {
  id: string | number;
}

interface IssuedTokens {
  accessToken: string;
  refreshToken: string | undefined;
  expiresAtMs: number;
}

async function readForm({ req: request }: Context): Promise<Params> {
  return Object.fromEntries(new URLSearchParams(await request.text()));
}

function matchesChallenge({ code_challenge: challenge }: Params, verifier = ''): boolean {
  return !challenge || createHash('sha256').update(verifier).digest('base64url') === challenge;
}

/** An authorization-code server. Codes work once, and a refresh invalidates both earlier tokens. */
export function createOAuthProvider<Account extends VendorAccount>(
  options: OAuthProviderOptions<Account>,
) {
  const client = { id: randomUUID(), secret: randomUUID() };
  const accountsById = new Map<string, Account>();
  const authorizationsByCode = new Map<string, { account: Account; query: Params }>();
  const tokensByAccount = new Map<Account, IssuedTokens>();
  const accountsByToken = new Map<string, Account>();
  let invalidGrantCount = 0;

  function issueTokens(account: Account, params: Params) {
    const accessToken = randomUUID();
    const refreshToken = options.issuesRefreshToken(params) ? randomUUID() : undefined;
    const expiresAtMs = Date.now() + options.accessTokenLifetimeSec * 1000;
    tokensByAccount.set(account, { accessToken, refreshToken, expiresAtMs });
    accountsByToken.set(accessToken, account);
    if (refreshToken) accountsByToken.set(refreshToken, account);
    return {
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: options.accessTokenLifetimeSec,
      token_type: 'bearer',
    };
  }

  function findTokenOwner(kind: 'accessToken' | 'refreshToken', token = '') {
    const account = accountsByToken.get(token);
    const tokens = account && tokensByAccount.get(account);
    return account && tokens && tokens[kind] === token ? { account, tokens } : undefined;
  }

  function redeemCode({ code = '', ...form }: Params) {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    if (!authorization || form.redirect_uri !== options.redirectUri) return undefined;
    if (!matchesChallenge(authorization.query, form.code_verifier)) return undefined;
    return issueTokens(authorization.account, authorization.query);
  }

  function redeemGrant(form: Params) {
    if (form.grant_type === 'authorization_code') return redeemCode(form);
    if (form.grant_type !== 'refresh_token') return undefined;
    const owner = findTokenOwner('refreshToken', form.refresh_token);
    return owner && issueTokens(owner.account, form);
  }

  const routes = new Hono()
    .use(options.authorizationPath, async (context, next) => {
      const query = context.req.query();
      const isValid =
        query.response_type === 'code' &&
        query.client_id === client.id &&
        query.redirect_uri === options.redirectUri &&
        options.isValidRequest(query);
      return isValid ? next() : context.json({ error: 'invalid_request' }, 400);
    })
    .get(options.authorizationPath, (context) =>
      context.html(renderConsentPage(options.vendorName)),
    )
    .post(options.authorizationPath, async (context) => {
      const query = context.req.query();
      const { decision, accountId = '' } = await readForm(context);
      const reply = new URLSearchParams({ state: query.state ?? '' });
      if (decision === 'allow') {
        const code = randomUUID();
        const account = accountsById.get(accountId) ?? options.createSampleAccount();
        authorizationsByCode.set(code, { account, query });
        reply.set('code', code);
      } else {
        reply.set('error', 'access_denied');
      }
      return context.redirect(`${options.redirectUri}?${reply.toString()}`);
    })
    .post(options.tokenPath, async (context) => {
      const form = await readForm(context);
      if (form.client_id !== client.id || form.client_secret !== client.secret) {
        return context.json({ error: 'invalid_client' }, 401);
      }
      const tokens = redeemGrant(form);
      if (tokens) return context.json(tokens);
      invalidGrantCount += 1;
      return context.json({ error: 'invalid_grant' }, 400);
    });

  return {
    client,
    routes,
    /** Lets a test consent as `account`, by posting its id as `accountId` with the form. */
    addAccount: (account: Account) => accountsById.set(String(account.id), account),
    getInvalidGrantCount: () => invalidGrantCount,
    /** The account whose unexpired access token the request bears. */
    findCaller({ req: request }: Context) {
      const accessToken = request.header('Authorization')?.replace(/^Bearer /, '');
      const owner = findTokenOwner('accessToken', accessToken);
      return owner && owner.tokens.expiresAtMs > Date.now() ? owner.account : undefined;
    },
    findTokens: (account: Account) => tokensByAccount.get(account),
    revokeTokens: (account: Account) => tokensByAccount.delete(account),
    expireAccessToken(account: Account) {
      const tokens = tokensByAccount.get(account);
      if (tokens) tokens.expiresAtMs = 0;
    },
  };
}

export type OAuthProvider<Account extends VendorAccount> = ReturnType<
  typeof createOAuthProvider<Account>
>;
