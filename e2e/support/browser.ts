import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumPath(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const found =
    process.env.CHROMIUM ||
    BROWSER_NAMES.flatMap((name) =>
      folders.map((folder) => join(folder, name)),
    ).find(existsSync);
  if (!found)
    throw new Error("Put Chromium on PATH, or set CHROMIUM to its executable.");
  return found;
}

export const launchOptions = {
  executablePath: chromiumPath(),
  args: ["--disable-quic"],
} satisfies LaunchOptions;

export const phone = {
  viewport: { width: 360, height: 616 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
} satisfies BrowserContextOptions;
