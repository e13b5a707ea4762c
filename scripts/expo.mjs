import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { bundlerCacheEnv } from "./bundlerCache.mjs";
import { APP } from "./paths.mjs";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const NO_NETWORK = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Stops the DevTools download and the server's advert on the local network.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/**
 * @param {string[]} args
 * @param {string} [project]
 */
export function expo(args, project = APP) {
  const { status, signal } = spawnSync(process.execPath, [CLI, ...args], {
    cwd: project,
    env: { ...NO_NETWORK, ...process.env, ...bundlerCacheEnv() },
    stdio: "inherit",
  });
  if (status !== 0)
    throw new Error(`expo ${args[0]} ended with ${signal ?? status}`);
}
