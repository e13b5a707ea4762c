import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { expo } from "../expo.mjs";
import { scratchFolder } from "./generate";

const output = scratchFolder();
// Hermes's compiler is not shipped for Linux on Arm.
const bytecode =
  process.platform === "linux" && process.arch === "arm64"
    ? ["--no-bytecode"]
    : [];
expo([
  "export",
  "--platform",
  "android",
  "--platform",
  "ios",
  "--output-dir",
  output,
  ...bytecode,
]);
const { fileMetadata } = JSON.parse(
  readFileSync(join(output, "metadata.json"), "utf8"),
);

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle uses the phone's SQLite, not the browser's`, () => {
    const bundle = readFileSync(join(output, fileMetadata[platform].bundle));
    assert.ok(bundle.includes("ExpoSQLite"));
    assert.ok(!bundle.includes("wa-sqlite"));
  });

  test(`the ${platform} bundle has three fonts: two of text and one of icons`, () => {
    const assets: { ext: string }[] = fileMetadata[platform].assets;
    assert.equal(assets.filter(({ ext }) => ext === "ttf").length, 3);
  });
}
