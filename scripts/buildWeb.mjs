import { cpSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expo } from "./expo.mjs";
import { WEB_BUILD } from "./paths.mjs";
import { routeFolders } from "./routes.mjs";
import { writeServiceWorker } from "./serviceWorker.mjs";

expo(["export", "--platform", "web", "--output-dir", WEB_BUILD]);
rmSync(join(WEB_BUILD, "metadata.json"));

const pages = routeFolders().map((folder) => join(folder, "index.html"));
for (const page of [...pages, "404.html"]) {
  cpSync(join(WEB_BUILD, "index.html"), join(WEB_BUILD, page));
}

// Without this file GitHub Pages drops folders that start with an underscore.
writeFileSync(join(WEB_BUILD, ".nojekyll"), "");
await writeServiceWorker(WEB_BUILD);
