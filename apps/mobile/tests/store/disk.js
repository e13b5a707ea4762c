import initSqlJs from "sql.js";

const never = () => new Promise(() => {});
let sqlite;

/** One database file, reached through expo-sqlite's async API, that can be made to fail. */
export async function makeDisk(bytes) {
  sqlite ??= await initSqlJs();
  const db = new sqlite.Database(bytes && Uint8Array.from(bytes));
  let launches = 0;
  let inTransaction = false;

  function rows(sql, values = []) {
    const statement = db.prepare(sql, values);
    try {
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  }

  function transact(sql) {
    db.exec(sql);
    inTransaction = sql === "BEGIN";
  }

  const disk = {
    /** How many more statements run before the disk is full. */
    room: Infinity,
    /** How many more statements run before the process stops dead. */
    life: Infinity,
    /** The next commit lands, and is reported as failed. */
    misreportsCommit: false,
    /** How many statements that could change the file have been sent. */
    writes: 0,
    rows,
    bytes: () => Buffer.from(db.export()),

    /** Ends the connection as a killed process would, losing what was not committed. */
    close() {
      launches++;
      if (inTransaction) transact("ROLLBACK");
      db.exec("PRAGMA foreign_keys = OFF");
      disk.room = disk.life = Infinity;
      disk.misreportsCommit = false;
    },

    connect() {
      const own = launches;
      const read = async (run) => (launches === own ? run() : never());
      const write = (run) =>
        read(() => {
          disk.writes++;
          if (disk.life-- <= 0) return never();
          if (disk.room-- <= 0) throw new Error("database or disk is full");
          run();
        });
      return {
        execAsync: (sql) => write(() => db.exec(sql)),
        getAllAsync: (sql, values) => read(() => rows(sql, values)),
        getFirstAsync: (sql) => read(() => rows(sql)[0] ?? null),
        prepareAsync: (sql) =>
          read(() => {
            const statement = db.prepare(sql);
            return {
              executeAsync: (values) => write(() => statement.run(values)),
              finalizeAsync: () => read(() => statement.free()),
            };
          }),
        async withTransactionAsync(task) {
          await read(() => transact("BEGIN"));
          try {
            await task();
            await write(() => transact("COMMIT"));
          } catch (error) {
            await read(() => transact("ROLLBACK"));
            throw error;
          }
          if (!disk.misreportsCommit) return;
          disk.misreportsCommit = false;
          throw new Error("disk I/O error");
        },
      };
    },
  };
  return disk;
}
