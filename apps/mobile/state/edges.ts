import type { AdService } from "@/services/ads";
import type { BillingService } from "@/services/billing";
import type { IdentityService } from "@/services/identity";
import type { Preferences } from "@/storage/preferences";
import type { Vault } from "@/storage/vault";

/** Everything outside the store. A store can reach only what it is handed here. */
export type Edges = {
  vault: Vault;
  preferences: Preferences;
  ads: AdService;
  billingFor(profileId: string): BillingService;
  identity: IdentityService;
  isOffline(): Promise<boolean>;
  shareCsv(name: string, text: string): Promise<void>;
  now(): number;
  newId(): string;
};
