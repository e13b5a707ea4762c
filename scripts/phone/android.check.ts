import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import app from "../../apps/mobile/app.json";
import { ROOT } from "../paths.mjs";
import { generateProject } from "./generate";

const USED_PERMISSIONS = ["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE"];
const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const LIBRARY_MANIFEST = /src[\\/]main[\\/]AndroidManifest\w*\.xml$/;

const project = generateProject("android");
const manifest = project.read("app/src/main/AndroidManifest.xml");
const resource = (file: string) => project.read(`app/src/main/res/${file}`);

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? "");
}

function permissionsIn(xml: string): string[] {
  return captures(
    xml,
    /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"/g,
  );
}

function libraryPermissions(): string[] {
  const modules = join(ROOT, "node_modules");
  return readdirSync(modules, { recursive: true, encoding: "utf8" })
    .filter((file) => LIBRARY_MANIFEST.test(file))
    .flatMap((file) =>
      permissionsIn(readFileSync(join(modules, file), "utf8")),
    );
}

test("Android has our id, label and schemes, in portrait", () => {
  assert.deepEqual(
    captures(project.read("app/build.gradle"), /applicationId '(.+)'/g),
    [app.expo.android.package],
  );
  assert.match(resource("values/strings.xml"), /"app_name">Blackjack Tool</);
  const activity = manifest.slice(manifest.indexOf("<activity"));
  assert.deepEqual(captures(activity, /android:scheme="([^"]+)"/g), [
    "blackjackcards",
    app.expo.android.package,
  ]);
  assert.match(activity, /android:screenOrientation="portrait"/);
});

test("Android asks only for the permissions we use, with its libraries merged in", () => {
  const fromLibraries = libraryPermissions();
  assert.ok(
    fromLibraries.includes("VIBRATE"),
    "library manifests were not found",
  );
  const removed = captures(
    manifest,
    /(<uses-permission[^>]*tools:node="remove")/g,
  ).flatMap(permissionsIn);
  const asked = new Set([...permissionsIn(manifest), ...fromLibraries]);
  assert.deepEqual(
    [...asked].filter((name) => !removed.includes(name)).sort(),
    USED_PERMISSIONS,
  );
});

test("Android keeps app data out of backup and device transfer", () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    manifest,
    /android:dataExtractionRules="@xml\/data_extraction_rules"/,
  );
  const rules = resource("xml/data_extraction_rules.xml");
  for (const route of ["cloud-backup", "device-transfer"]) {
    const section = captures(
      rules,
      new RegExp(`<${route}>(.*)</${route}>`, "gs"),
    ).join();
    assert.deepEqual(
      captures(section, /<exclude domain="(\w+)" path="\."/g),
      BACKUP_DOMAINS,
      route,
    );
  }
});

test("Android has an adaptive icon and a splash for both schemes", () => {
  assert.match(
    resource("mipmap-anydpi-v26/ic_launcher.xml"),
    /<foreground .*<monochrome /s,
  );
  assert.match(
    resource("values/colors.xml"),
    /"splashscreen_background">#fcfcfc</,
  );
  assert.match(
    resource("values-night/colors.xml"),
    /"splashscreen_background">#000000</,
  );
  for (const folder of ["drawable-xxhdpi", "drawable-night-xxhdpi"]) {
    assert.ok(
      existsSync(
        project.path(`app/src/main/res/${folder}/splashscreen_logo.png`),
      ),
      folder,
    );
  }
});
