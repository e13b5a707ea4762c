import { existsSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import sirv from "sirv";
import { WEB_BUILD } from "./paths.mjs";

const HOST = "127.0.0.1";
const port = Number(process.env.WEB_PORT || 4173);

if (!existsSync(join(WEB_BUILD, "index.html"))) {
  console.error(`No web build in ${WEB_BUILD}. Run "npm run build:web" first.`);
  process.exit(1);
}

createServer(sirv(WEB_BUILD, { dev: true })).listen(port, HOST, () =>
  console.log(`Serving http://${HOST}:${port}`),
);
