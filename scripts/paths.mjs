import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const APP = resolve(ROOT, "apps/mobile");
export const WEB_BUILD = resolve(
  process.env.WEB_BUILD_DIR || resolve(APP, "dist"),
);
