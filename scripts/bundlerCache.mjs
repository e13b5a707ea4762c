import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { APP, ROOT } from "./paths.mjs";

// Metro caches EXPO_PUBLIC_ values inside transformed files and never notices a change,
// so each set of values gets a temp folder, and with it a cache, of its own.
export function bundlerCacheEnv() {
  const variables = Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort();
  const files = readdirSync(APP)
    .filter((name) => name.startsWith(".env"))
    .map((name) => readFileSync(join(APP, name), "utf8"));
  const key = createHash("sha256")
    .update(JSON.stringify([variables, files]))
    .digest("hex");
  const folder = join(ROOT, "node_modules/.cache/bundler", key.slice(0, 12));
  mkdirSync(folder, { recursive: true });
  return { TMPDIR: folder, TEMP: folder };
}
