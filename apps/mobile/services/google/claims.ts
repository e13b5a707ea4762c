const CLOCK_SKEW_MS = 5 * 60 * 1000;

export type Claims = Record<string, unknown>;

export type Identity = { subject: string; email: string };

type Expected = {
  issuer: string;
  clientId: string;
  nonce: string;
  nowMs: number;
};

// OpenID Connect Core 1.0, section 3.1.3.7.
export function identityFromClaims(
  { iss, aud, exp, nonce, sub, email }: Claims,
  expected: Expected,
): Identity | undefined {
  // Google writes its issuer both with and without the scheme.
  const issuers: unknown[] = [
    expected.issuer,
    expected.issuer.replace("https://", ""),
  ];
  const [audience, ...otherAudiences] = [aud].flat();
  if (!issuers.includes(iss)) return;
  if (audience !== expected.clientId || otherAudiences.length > 0) return;
  if (typeof exp !== "number") return;
  if (exp * 1000 + CLOCK_SKEW_MS <= expected.nowMs) return;
  if (nonce !== expected.nonce) return;
  if (!isText(sub) || !isText(email)) return;
  return { subject: sub, email };
}

function isText(value: unknown): value is string {
  return typeof value === "string" && value !== "";
}
