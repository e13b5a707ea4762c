import type { SQLiteDatabase } from "expo-sqlite";
import { records } from "./001-records";
import { progress } from "./002-progress";
import { netting } from "./003-netting";
import { handsAndBets } from "./004-handsAndBets";

/** SQL, or a function where records have to be read to be converted. */
type Migration = string | ((db: SQLiteDatabase) => Promise<void>);

/** Append only: a database's user_version is the number of steps it has run. */
export const MIGRATIONS: readonly Migration[] = [
  records,
  progress,
  netting,
  handsAndBets,
];
