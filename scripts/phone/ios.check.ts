import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { test } from "node:test";
import plist from "@expo/plist";
import app from "../../apps/mobile/app.json";
import { ROOT } from "../paths.mjs";
import { generateProject } from "./generate";

const TARGET = "BlackjackTool";

const project = generateProject("ios");
const info = plist.parse(project.read(`${TARGET}/Info.plist`));
const appDelegate = project.read(`${TARGET}/AppDelegate.swift`);
const assetSet = (name: string) =>
  project.read(`${TARGET}/Images.xcassets/${name}/Contents.json`);

test("iOS has our id, label and schemes, in portrait", () => {
  const id = app.expo.ios.bundleIdentifier;
  assert.ok(
    project
      .read(`${TARGET}.xcodeproj/project.pbxproj`)
      .includes(`PRODUCT_BUNDLE_IDENTIFIER = "${id}"`),
  );
  assert.equal(info.CFBundleDisplayName, "Blackjack Tool");
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [
    "blackjackcards",
    id,
  ]);
  assert.deepEqual(info.UISupportedInterfaceOrientations, [
    "UIInterfaceOrientationPortrait",
    "UIInterfaceOrientationPortraitUpsideDown",
  ]);
});

test("iOS lists every language of the app", () => {
  assert.deepEqual(
    [...info.CFBundleLocalizations].sort(),
    readdirSync(join(ROOT, "apps/mobile/i18n/locales"))
      .map((file) => basename(file, ".json"))
      .sort(),
  );
});

test("iOS launches through a scene", () => {
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest),
    /EXExpoAppSceneDelegate/,
  );
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
});

test("iOS asks for no permission, background mode or entitlement", () => {
  assert.deepEqual(
    Object.keys(info).filter((key) =>
      /UsageDescription$|^UIBackgroundModes$/.test(key),
    ),
    [],
  );
  assert.deepEqual(
    Object.keys(plist.parse(project.read(`${TARGET}/${TARGET}.entitlements`))),
    [],
  );
});

test("iOS keeps records and preferences out of iCloud backup", () => {
  assert.match(
    readFileSync(
      join(ROOT, "node_modules/expo-sqlite/ios/SQLiteModule.swift"),
      "utf8",
    ),
    /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    "expo-sqlite has moved its default directory",
  );
  assert.match(
    appDelegate,
    /didFinishLaunchingWithOptions.*documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
  );
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
});

test("iOS has an icon and a splash for both schemes", () => {
  assert.match(assetSet("AppIcon.appiconset"), /App-Icon-1024x1024/);
  assert.match(
    assetSet("SplashScreenLogo.imageset"),
    /"image\.png".*"dark_image\.png"/s,
  );
  assert.match(assetSet("SplashScreenBackground.colorset"), /"value": "dark"/);
});
