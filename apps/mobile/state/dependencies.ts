import type { AdService } from "@/services/ads";
import type { BillingService } from "@/services/billing";
import type { IdentityService } from "@/services/google/identity";
import type { Database } from "@/storage/database";
import type { Preferences } from "@/storage/preferences";

/** Everything outside the store. A store can reach only what it is handed here. */
export type Dependencies = {
  database: Database;
  preferences: Preferences;
  ads: AdService;
  billingFor(profileId: string): BillingService;
  identity: IdentityService;
  isOffline(): Promise<boolean>;
  shareCsv(name: string, text: string): Promise<void>;
  now(): number;
  newId(): string;
};
