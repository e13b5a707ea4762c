import { identityFromClaims } from "./claims";

const NOW_S = 1_800_000_000;
const expected = {
  issuer: "https://accounts.google.com",
  clientId: "our-client",
  nonce: "our-nonce",
  nowMs: NOW_S * 1000,
};
const claims = {
  iss: "https://accounts.google.com",
  aud: "our-client",
  exp: NOW_S + 3600,
  nonce: "our-nonce",
  sub: "1234567890",
  email: "player@example.com",
  picture: "https://example.com/picture.png",
};

test.each([
  ["a sound token", {}],
  ["Google's issuer without its scheme", { iss: "accounts.google.com" }],
  ["an audience list that names only us", { aud: ["our-client"] }],
  ["a clock just under five minutes fast", { exp: NOW_S - 299 }],
])("keeps only the subject and email from %s", (_name, change) => {
  expect(identityFromClaims({ ...claims, ...change }, expected)).toStrictEqual({
    subject: "1234567890",
    email: "player@example.com",
  });
});

test.each([
  ["another issuer", { iss: "https://accounts.google.com.example.com" }],
  ["an issuer on plain http", { iss: "http://accounts.google.com" }],
  ["another audience", { aud: "our-client-2" }],
  ["a second audience", { aud: ["our-client", "other-client"] }],
  ["an empty audience list", { aud: [] }],
  ["an expiry five minutes ago", { exp: NOW_S - 300 }],
  ["an expiry that isn't a number", { exp: String(NOW_S + 3600) }],
  ["another nonce", { nonce: "other-nonce" }],
  ["an empty subject", { sub: "" }],
  ["a subject that isn't text", { sub: 1234567890 }],
])("rejects %s", (_name, change) => {
  expect(
    identityFromClaims({ ...claims, ...change }, expected),
  ).toBeUndefined();
});

test.each(["iss", "aud", "exp", "nonce", "sub", "email"])(
  "rejects a token with no %s",
  (claim) => {
    const partial = { ...claims, [claim]: undefined };
    expect(identityFromClaims(partial, expected)).toBeUndefined();
  },
);
