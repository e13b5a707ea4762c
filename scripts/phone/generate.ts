import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { expo } from "../expo.mjs";
import { APP, ROOT } from "../paths.mjs";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "blackjack-phone-"));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function generateProject(platform: "android" | "ios") {
  const project = scratchFolder();
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(APP, name), join(project, name), { recursive: true });
  }
  symlinkSync(
    join(ROOT, "node_modules"),
    join(project, "node_modules"),
    "junction",
  );
  expo(["prebuild", "--no-install", "--platform", platform], project);

  const path = (file: string) => join(project, platform, file);
  return { path, read: (file: string) => readFileSync(path(file), "utf8") };
}
