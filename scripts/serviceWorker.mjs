import { join } from "node:path";
import { generateSW } from "workbox-build";

const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

/** @param {string} folder */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: ["sw.js", "404.html", "*/**/index.html"],
    swDest: join(folder, "sw.js"),
    navigateFallback: "index.html",
    ignoreURLParametersMatching: [/./],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    // An open page may still need the old hashed files, so an update waits until it closes.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
