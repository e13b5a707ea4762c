import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { launchOptions } from "../e2e/support/browser";
import { APP, ROOT } from "./paths.mjs";

type Finish = "onBlack" | "clear" | "stencil";
type Icon = { file: string; sizePx: number; fill: number; finish: Finish };

// Android may crop an adaptive icon to the middle 66 of 108 dp, and a maskable one to 80%.
const ICONS: Icon[] = [
  { file: "assets/icon.png", sizePx: 1024, fill: 0.84, finish: "onBlack" },
  { file: "assets/adaptiveIcon.png", sizePx: 432, fill: 0.58, finish: "clear" },
  {
    file: "assets/monochromeIcon.png",
    sizePx: 432,
    fill: 0.58,
    finish: "stencil",
  },
  { file: "assets/splash.png", sizePx: 576, fill: 1, finish: "clear" },
  { file: "assets/mark.png", sizePx: 288, fill: 1, finish: "clear" },
  { file: "public/icons/favicon.png", sizePx: 64, fill: 1, finish: "clear" },
  {
    file: "public/icons/apple-touch-icon.png",
    sizePx: 180,
    fill: 0.84,
    finish: "onBlack",
  },
  { file: "public/icons/icon-192.png", sizePx: 192, fill: 1, finish: "clear" },
  { file: "public/icons/icon-512.png", sizePx: 512, fill: 1, finish: "clear" },
  {
    file: "public/icons/maskable-512.png",
    sizePx: 512,
    fill: 0.72,
    finish: "onBlack",
  },
];

const FINISHES: Record<Finish, string> = {
  onBlack: "body { background: #000000 }",
  clear: "",
  stencil: "circle { display: none } #mark { filter: url(#stencil) }",
};

const mark = readFileSync(join(APP, "assets/mark.svg"), "utf8");
const font = readFileSync(
  join(
    ROOT,
    "node_modules/@expo-google-fonts/league-spartan/700Bold/LeagueSpartan_700Bold.ttf",
  ),
  "base64",
);

function drawing({ fill, finish }: Icon): string {
  return `<!doctype html>
    <style>
      @font-face { font-family: "League Spartan"; font-weight: 700; src: url(data:font/ttf;base64,${font}) }
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      #mark { display: flex; width: ${fill * 100}vw }
      ${FINISHES[finish]}
    </style>
    <svg width="0" height="0" style="position: absolute">
      <filter id="stencil">
        <feColorMatrix type="luminanceToAlpha" />
        <feComposite in2="SourceAlpha" operator="in" />
      </filter>
    </svg>
    <div id="mark">${mark}</div>`;
}

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(drawing(icon));
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({
      path: join(APP, icon.file),
      omitBackground: icon.finish !== "onBlack",
    });
  }
  await browser.close();
}

drawIcons();
