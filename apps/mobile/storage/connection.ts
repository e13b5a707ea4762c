import type {
  SQLiteBindValue,
  SQLiteDatabase,
  SQLiteStatement,
} from "expo-sqlite";

export type Connection = ReturnType<typeof connectionTo>;

/**
 * expo-sqlite's shorthands clean up after a failure, and when that fails too they
 * throw the second error in place of the first. These keep the one that names the cause.
 */
export function connectionTo(db: SQLiteDatabase) {
  const idle = new Map<string, SQLiteStatement[]>();

  async function run<T>(sql: string, ...values: SQLiteBindValue[]) {
    const prepared = idle.get(sql) ?? [];
    idle.set(sql, prepared);
    const statement = prepared.pop() ?? (await db.prepareAsync(sql));
    try {
      const rows = await (
        await statement.executeAsync<T>(values)
      ).getAllAsync();
      prepared.push(statement);
      return rows;
    } catch (error) {
      // A statement that failed reports its error again when it is next reset.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  async function transaction<T>(
    ending: "COMMIT" | "ROLLBACK",
    task: () => Promise<T>,
  ) {
    try {
      await db.execAsync("BEGIN");
      const result = await task();
      await db.execAsync(ending);
      return result;
    } catch (error) {
      // After some errors, a full disk among them, SQLite has rolled back already.
      await db.execAsync("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  return {
    run,
    commit: <T>(task: () => Promise<T>) => transaction("COMMIT", task),

    /** Runs a task in memory alone and takes its changes back, so that it works on a full disk. */
    async rehearse<T>(task: () => Promise<T>) {
      await db.execAsync(
        "PRAGMA journal_mode = MEMORY; PRAGMA cache_spill = OFF",
      );
      try {
        return await transaction("ROLLBACK", task);
      } finally {
        await db.execAsync(
          "PRAGMA journal_mode = DELETE; PRAGMA cache_spill = ON",
        );
      }
    },
  };
}
