import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import Provider, {
  type ClientMetadata,
  type InteractionResults,
  interactionPolicy,
} from "oidc-provider";

export const ACCOUNT = { subject: "1234567890", email: "player@example.com" };

const LIFETIME_S = 600;
// The provider's own development pages load a font from Google.
const CONSENT_PAGE = `<!doctype html>
<a href="?answer=allow">Allow</a> <a href="?answer=deny">Deny</a>`;

export function signingKey() {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return { ...privateKey.export({ format: "jwk" }), kid: "only-key" };
}

export async function startOpenIdServer(client: ClientMetadata, port = 0) {
  const server = createServer().listen(port, "127.0.0.1");
  await once(server, "listening");
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const policy = interactionPolicy.base();
  policy.add(
    new interactionPolicy.Prompt({ name: "select_account", requestable: true }),
  );
  const provider = new Provider(issuer, {
    // Only a native client may redirect to plain http or to an app's scheme.
    clients: [
      {
        application_type: "native",
        token_endpoint_auth_method: "none",
        ...client,
      },
    ],
    routes: { authorization: "/o/oauth2/v2/auth" },
    claims: { openid: ["sub"], email: ["email"] },
    // Like Google, put the email in the ID token in the code flow too.
    conformIdTokenClaims: false,
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: ACCOUNT.email }),
    }),
    features: { devInteractions: { enabled: false } },
    interactions: { policy },
    jwks: { keys: [signingKey()] },
    cookies: { keys: [randomUUID()] },
    ttl: {
      AccessToken: LIFETIME_S,
      Grant: LIFETIME_S,
      IdToken: LIFETIME_S,
      Interaction: LIFETIME_S,
      Session: LIFETIME_S,
    },
  });

  async function allow(): Promise<InteractionResults> {
    const accountId = ACCOUNT.subject;
    const grant = new provider.Grant({ accountId, clientId: client.client_id });
    grant.addOIDCScope("openid email");
    const consent = { grantId: await grant.save() };
    return { select_account: {}, login: { accountId }, consent };
  }

  provider.use(async (context, next) => {
    if (!context.path.startsWith("/interaction/")) return next();
    const { req, res, query } = context;
    if (!query.answer) {
      context.body = CONSENT_PAGE;
      return;
    }
    const result =
      query.answer === "allow" ? await allow() : { error: "access_denied" };
    context.redirect(await provider.interactionResult(req, res, result));
  });

  server.on("request", provider.callback());
  return { issuer, server };
}
