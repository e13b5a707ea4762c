import { test as base, expect, type Page } from "@playwright/test";
import { type GoogleSite, startGoogleSite } from "./support/googleSite";
import { ACCOUNT, signingKey } from "./support/openIdServer";
import { storedText } from "./support/storedText";

const BUILD_TIMEOUT_MS = 600_000;

const test = base.extend<object, { site: GoogleSite }>({
  site: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires the pattern
    async ({}, use) => {
      const site = await startGoogleSite();
      await use(site);
      site.stop();
    },
    { scope: "worker", timeout: BUILD_TIMEOUT_MS },
  ],
  context: async ({ context }, use) => {
    const outside: string[] = [];
    await context.route(
      (url) => url.hostname !== "127.0.0.1",
      (route) => {
        outside.push(route.request().url());
        return route.abort();
      },
    );
    await use(context);
    expect(outside).toEqual([]);
  },
});

// One worker, so one build.
test.describe.configure({ mode: "default" });

const control = (page: Page, id: string) =>
  page.getByTestId(id).filter({ visible: true }).last();

async function openPopup(page: Page) {
  const opened = page.waitForEvent("popup");
  await control(page, "signin-google").click();
  const popup = await opened;
  await expect(popup.getByRole("link", { name: "Allow" })).toBeVisible();
  return popup;
}

async function answer(popup: Page, name: "Allow" | "Deny") {
  const closed = popup.waitForEvent("close");
  await popup.getByRole("link", { name }).click({ noWaitAfter: true });
  await closed;
}

async function expectProblem(page: Page, text: string) {
  await expect(control(page, "form-error")).toContainText(text);
  await expect(control(page, "signin-google")).toBeEnabled();
  await expect(page.getByTestId("home-credits")).toHaveCount(0);
}

test("signs in, and keeps the subject and email but no token", async ({
  page,
  context,
  site,
}) => {
  const issuerRequests: string[] = [];
  context.on("request", (request) => {
    if (request.url().startsWith(site.issuer))
      issuerRequests.push(request.url());
  });
  await page.goto(site.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  expect(issuerRequests).toEqual([]);

  await answer(await openPopup(page), "Allow");
  await expect(control(page, "home-credits")).toContainText("3");
  await control(page, "home-settings").click();
  await expect(page.getByText(ACCOUNT.email).last()).toBeVisible();

  await page.goto(site.url);
  await expect(control(page, "home-credits")).toBeVisible();

  const location =
    site.redirects.findLast((url) => url.includes("#id_token=")) ?? "";
  const tokenParts = location.match(/id_token=([^&]+)/)?.[1]?.split(".") ?? [];
  const stored = await storedText(page);
  expect(tokenParts).toHaveLength(3);
  expect(tokenParts.filter((part) => stored.includes(part))).toEqual([]);
  expect(stored.includes(ACCOUNT.subject)).toBe(true);
});

test("closing the popup shows no problem, and the next try works", async ({
  page,
  site,
}) => {
  await page.goto(site.url);
  await (await openPopup(page)).close();
  await page.waitForFunction(
    () => !localStorage.getItem("ExpoWebBrowserRedirectHandle"),
  );
  await expect(control(page, "signin-google")).toBeEnabled();
  await expect(page.getByTestId("form-error")).toHaveCount(0);

  await answer(await openPopup(page), "Allow");
  await expect(control(page, "home-credits")).toBeVisible();
});

test("a refusal is shown", async ({ page, site }) => {
  await page.goto(site.url);
  await answer(await openPopup(page), "Deny");
  await expectProblem(page, "refused");
});

test("a token made for another nonce is rejected", async ({
  page,
  context,
  site,
}) => {
  await context.route(`${site.issuer}/o/oauth2/v2/auth?*`, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set("nonce", "other-nonce");
    return route.continue({ url: url.href });
  });
  await page.goto(site.url);
  await answer(await openPopup(page), "Allow");
  await expectProblem(page, "couldn't be verified");
});

test("a token that the issuer's key didn't sign is rejected", async ({
  page,
  context,
  site,
}) => {
  const { kty, kid, n, e } = signingKey();
  await context.route(`${site.issuer}/jwks`, (route) =>
    route.fulfill({ json: { keys: [{ kty, kid, n, e }] } }),
  );
  await page.goto(site.url);
  await answer(await openPopup(page), "Allow");
  await expectProblem(page, "couldn't be verified");
});

test("nobody is signed in when the keys can't be fetched", async ({
  page,
  context,
  site,
}) => {
  await context.route(`${site.issuer}/jwks`, (route) => route.abort());
  await page.goto(site.url);
  await answer(await openPopup(page), "Allow");
  await expectProblem(page, "didn't finish");
});

test("an issuer that never answers times out, with the other ways in left open", async ({
  page,
  context,
  site,
}) => {
  await context.route(`${site.issuer}/**`, () => {});
  await page.clock.install();
  await page.goto(site.url);
  const asked = page.waitForRequest(/openid-configuration/);
  await control(page, "signin-google").click();
  await asked;
  await expect(control(page, "signin-google")).toBeDisabled();
  await expect(control(page, "signin-guest")).toBeEnabled();
  await page.clock.fastForward(10_000);
  await expectProblem(page, "didn't answer");
  await control(page, "signin-guest").click();
  await expect(control(page, "home-credits")).toBeVisible();
});

test("a blocked popup is explained", async ({ page, site }) => {
  await page.addInitScript("window.open = () => null");
  await page.goto(site.url);
  await control(page, "signin-google").click();
  await expectProblem(page, "blocked");
});

test("it is unavailable offline", async ({ page, context, site }) => {
  await page.goto(site.url);
  await expect(control(page, "signin-google")).toBeVisible();
  await context.setOffline(true);
  await control(page, "signin-google").click();
  await expectProblem(page, "Unavailable offline");
  expect(context.pages()).toHaveLength(1);
});

test("the redirect page, opened alone, leads to sign-in", async ({
  page,
  site,
}) => {
  await page.goto(`${site.url}/oauth.html#id_token=a.b.c&state=d`);
  await expect(control(page, "signin-google")).toBeVisible();
  expect(page.url()).not.toContain("id_token");
});

test("a build with no client id says that it isn't set up", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await control(page, "signin-google").click();
  await expectProblem(page, "isn't set up");
  expect(context.pages()).toHaveLength(1);
});
