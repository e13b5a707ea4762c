import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";
import { startOpenIdServer } from "./openIdServer";

const CLIENT_ID = "web-client";
// The issuer is built into the bundle, so a fixed port lets Metro reuse its cache.
const OPENID_PORT = Number(process.env.OPENID_PORT || 4180);

export type GoogleSite = {
  url: string;
  issuer: string;
  redirects: string[];
  stop(): void;
};

export async function startGoogleSite(): Promise<GoogleSite> {
  const folder = mkdtempSync(join(tmpdir(), "blackjack-google-"));
  const app = createServer(sirv(folder, { dev: true })).listen(0, "127.0.0.1");
  await once(app, "listening");
  const url = `http://127.0.0.1:${(app.address() as AddressInfo).port}`;

  const { issuer, server } = await startOpenIdServer(
    {
      client_id: CLIENT_ID,
      redirect_uris: [`${url}/oauth.html`],
      response_types: ["id_token"],
      grant_types: ["implicit"],
    },
    OPENID_PORT,
  );
  const redirects: string[] = [];
  server.on("request", (_request, response) =>
    response.once("finish", () =>
      redirects.push(String(response.getHeader("location"))),
    ),
  );
  await promisify(execFile)(process.execPath, ["scripts/buildWeb.mjs"], {
    cwd: join(__dirname, "../.."),
    env: {
      ...process.env,
      WEB_BUILD_DIR: folder,
      EXPO_PUBLIC_GOOGLE_ISSUER: issuer,
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: CLIENT_ID,
    },
  });

  return {
    url,
    issuer,
    redirects,
    stop() {
      app.close().closeAllConnections();
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
}
