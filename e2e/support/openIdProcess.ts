import { ACCOUNT, startOpenIdServer } from "./openIdServer";

// Jest can't load oidc-provider's ES modules, so it forks this file.
process.once("disconnect", () => process.exit());
startOpenIdServer(JSON.parse(process.argv[2] ?? "")).then(({ issuer }) =>
  process.send?.({ issuer, account: ACCOUNT }),
);
