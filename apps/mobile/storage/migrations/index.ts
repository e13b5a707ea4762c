import { records } from "./001-records";
import { progress } from "./002-progress";
import { netting } from "./003-netting";

/** Append only: a database's user_version is the number of steps it has run. */
export const MIGRATIONS: readonly string[] = [records, progress, netting];
