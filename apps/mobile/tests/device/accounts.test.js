import { fireEvent, screen } from "expo-router/testing-library";
import {
  continueAsGuest,
  install,
  restart,
  shown,
  sitThroughAnyAd,
  tap,
  textsOf,
} from "../acceptance/player";

// The real hash waits on a thread, which Jest's clock can't hurry.
jest.mock("react-native-quick-crypto", () => {
  const crypto = require("node:crypto");
  return {
    ...crypto,
    pbkdf2: (password, salt, _iterations, length, digest, done) =>
      done(null, crypto.pbkdf2Sync(password, salt, 1, length, digest)),
  };
});

const ALI = "2024.ali@example.com";

async function submit(email) {
  fireEvent.changeText(shown("field-email"), email);
  fireEvent.changeText(shown("field-password"), "long enough");
  fireEvent.changeText(shown("field-confirm"), "long enough");
  await tap("form-submit");
  await sitThroughAnyAd();
}

async function create(email) {
  await tap("signin-create");
  await submit(email);
}

const choose = (language) =>
  tap("home-settings", "open-language", `language-${language}`);

beforeEach(install);

test("a profile that follows the system isn't given another's language", async () => {
  await continueAsGuest();
  await choose("system");
  await tap("sign-out");
  await create(ALI);
  await choose("ar");
  await tap("sign-out");
  expect(shown("signin-guest")).toHaveTextContent(/\p{Script=Arabic}/u);
  await continueAsGuest();
  expect(shown("home-new-session")).toHaveTextContent(/New session/);
  await restart();
  expect(shown("home-new-session")).toHaveTextContent(/New session/);
});

test("a new profile keeps the language that it was made in", async () => {
  await continueAsGuest();
  await choose("ar");
  await tap("sign-out");
  await create(ALI);
  expect(shown("home-new-session")).toHaveTextContent(/\p{Script=Arabic}/u);
});

test("an address keeps its order in Arabic, and a deleted account takes its language along", async () => {
  await create(ALI);
  await choose("ar");
  expect(textsOf("account-email")).toEqual([`\u2066${ALI}\u2069`]);
  await tap("delete-account");
  expect(
    screen.getByText(new RegExp(`. \u2066${ALI}\u2069`)),
  ).toBeOnTheScreen();
  await tap("confirm");
  expect(textsOf("signin-guest")).toEqual(["Continue as guest"]);
  await restart();
  expect(textsOf("signin-guest")).toEqual(["Continue as guest"]);
});

test("the create form shows only its current error", async () => {
  await create(ALI);
  await tap("home-settings", "sign-out");
  await create(ALI);
  expect(textsOf("form-error")).toEqual([expect.stringMatching(/already has/)]);
  await submit("ali@example");
  expect(textsOf("form-error")).toEqual([
    expect.stringMatching(/Enter an email/),
  ]);
});
