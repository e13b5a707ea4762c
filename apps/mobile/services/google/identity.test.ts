import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { runInThisContext } from "node:vm";
import { Platform } from "react-native";

const mockBrowser = jest.fn();
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: mockBrowser }));
jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.json").expo,
}));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const REDIRECT = "app.blackjackcards.tool:/oauth";
const CLIENT_ID = `${Platform.OS}-client`;
const nodeFetch = runInThisContext("fetch");

let server: ChildProcess;
let issuer: string;
let account: object;

beforeAll(async () => {
  const client = { client_id: CLIENT_ID, redirect_uris: [REDIRECT] };
  server = fork(
    require.resolve("../../../../e2e/support/openIdProcess.ts"),
    [JSON.stringify(client)],
    { execArgv: ["--import", "tsx"], silent: true },
  );
  [{ issuer, account }] = await once(server, "message");
});

afterAll(() => {
  server.kill();
});

beforeEach(() => {
  mockBrowser.mockReset();
  global.fetch = jest.fn(nodeFetch);
});

function loadService(settings = {}) {
  Object.assign(process.env, {
    EXPO_PUBLIC_GOOGLE_ISSUER: issuer,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios-client",
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "android-client",
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "web-client",
    ...settings,
  });
  jest.resetModules();
  return require("./identity").googleIdentity;
}

function withParams(url, params) {
  const [address, query] = url.split("?");
  const merged = {
    ...Object.fromEntries(new URLSearchParams(query)),
    ...params,
  };
  return `${address}?${new URLSearchParams(merged)}`;
}

function userAnswers(answer, { request = {}, reply = {} } = {}) {
  mockBrowser.mockImplementation(async (startUrl, returnUrl) => {
    const cookies = [];
    let url = withParams(startUrl, request);
    while (!url.startsWith(returnUrl)) {
      const response = await nodeFetch(url, {
        redirect: "manual",
        headers: { cookie: cookies.join("; ") },
      });
      if (response.status >= 400) throw new Error(await response.text());
      const received = response.headers.getSetCookie();
      cookies.unshift(...received.map((cookie) => cookie.split(";")[0]));
      const next = response.headers.get("location") ?? `?answer=${answer}`;
      url = next.startsWith(returnUrl) ? next : new URL(next, url).href;
    }
    return { type: "success", url: withParams(url, reply) };
  });
}

function tokenEndpointAnswers(answer) {
  fetch.mockImplementation((url, init) =>
    url.endsWith("/token") ? answer() : nodeFetch(url, init),
  );
}

const sentParams = () =>
  mockBrowser.mock.calls.map(([url]) =>
    Object.fromEntries(new URL(url).searchParams),
  );

test("signs in with a code and PKCE, and returns no token", async () => {
  userAnswers("allow");
  expect(await loadService().signIn()).toEqual({ identity: account });
  expect(sentParams()).toMatchObject([
    {
      client_id: CLIENT_ID,
      redirect_uri: REDIRECT,
      response_type: "code",
      code_challenge_method: "S256",
      scope: "openid email",
    },
  ]);
});

test("opens Google's endpoint by default, with no request beforehand", async () => {
  const service = loadService({ EXPO_PUBLIC_GOOGLE_ISSUER: "" });
  mockBrowser.mockResolvedValue({ type: "cancel" });
  expect(service.isSetUp).toBe(true);
  await service.signIn();
  const [address] = mockBrowser.mock.calls[0][0].split("?");
  expect(address).toBe("https://accounts.google.com/o/oauth2/v2/auth");
  expect(fetch).not.toHaveBeenCalled();
});

test("isn't set up without this platform's own client id", async () => {
  const setting = `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`;
  const service = loadService({ [setting]: "" });
  expect(service.isSetUp).toBe(false);
  expect(await service.signIn()).toEqual({ problem: "failed" });
  expect(mockBrowser).not.toHaveBeenCalled();
});

test.each(["cancel", "dismiss"])("a browser %s is a cancel", async (type) => {
  mockBrowser.mockResolvedValue({ type });
  expect(await loadService().signIn()).toEqual({ problem: "cancelled" });
});

test("each attempt has its own state, nonce and challenge", async () => {
  const service = loadService();
  mockBrowser.mockResolvedValue({ type: "cancel" });
  await service.signIn();
  await service.signIn();
  const [first, second] = sentParams();
  for (const name of ["state", "nonce", "code_challenge"])
    expect(second[name]).not.toBe(first[name]);
});

test("a second tap opens no second browser", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const service = loadService();
  userAnswers("allow");
  expect(await Promise.all([service.signIn(), service.signIn()])).toEqual([
    { identity: account },
    { problem: "cancelled" },
  ]);
  expect(mockBrowser).toHaveBeenCalledTimes(1);
});

test("reports a refusal", async () => {
  userAnswers("deny");
  expect(await loadService().signIn()).toEqual({ problem: "refused" });
});

test("rejects a token made for another nonce", async () => {
  userAnswers("allow", { request: { nonce: "other-nonce" } });
  expect(await loadService().signIn()).toEqual({ problem: "invalidToken" });
});

test("doesn't exchange a code that came with another state", async () => {
  userAnswers("allow", { reply: { state: "other-state" } });
  expect(await loadService().signIn()).toEqual({ problem: "failed" });
  expect(fetch).not.toHaveBeenCalled();
});

test("fails when the server turns the code down", async () => {
  userAnswers("allow", { reply: { code: "other-code" } });
  expect(await loadService().signIn()).toEqual({ problem: "failed" });
  expect(fetch).toHaveBeenLastCalledWith(`${issuer}/token`, expect.anything());
});

test("fails when the connection drops, and works on the next try", async () => {
  const service = loadService();
  userAnswers("allow");
  fetch.mockRejectedValueOnce(new TypeError("Network request failed"));
  expect(await service.signIn()).toEqual({ problem: "failed" });
  expect(await service.signIn()).toEqual({ identity: account });
});

test.each([undefined, "not-a-token", "a.%%%.c", "a.bnVsbA.c"])(
  "rejects %s as an ID token",
  async (idToken) => {
    userAnswers("allow");
    tokenEndpointAnswers(async () => ({
      headers: new Map(),
      json: async () => ({ access_token: "access", id_token: idToken }),
    }));
    expect(await loadService().signIn()).toEqual({ problem: "invalidToken" });
  },
);

test("times out when the issuer never answers", async () => {
  const service = loadService();
  mockBrowser.mockImplementation(async () => ({
    type: "success",
    url: `${REDIRECT}?code=any&state=${sentParams()[0].state}`,
  }));
  fetch.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();
  const outcome = service.signIn();
  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();
  expect(await outcome).toEqual({ problem: "timedOut" });
});

test("fails when no browser can open", async () => {
  mockBrowser.mockRejectedValue(new Error("No matching browser activity"));
  expect(await loadService().signIn()).toEqual({ problem: "failed" });
});
