import type { Profile } from "./schema";
import { type Select, selectRecords } from "./sql";

export async function findProfile(
  select: Select,
  kind: Profile["kind"],
  externalId: string | null,
) {
  const [profile] = await selectRecords(
    select,
    "profiles",
    "WHERE kind = ? AND externalId IS ?",
    kind,
    externalId,
  );
  return profile;
}

export async function findAccount(select: Select, email: string) {
  const [account] = await selectRecords(
    select,
    "accounts",
    "WHERE email = ?",
    email,
  );
  return account;
}

export async function findEntitlement(select: Select, profileId: string) {
  const [entitlement] = await selectRecords(
    select,
    "entitlements",
    "WHERE profileId = ?",
    profileId,
  );
  return entitlement;
}
