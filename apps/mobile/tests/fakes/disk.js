import initSqlJs from "sql.js";

const CHANGES_NOTHING =
  /^\s*(SELECT|BEGIN|ROLLBACK|PRAGMA (?!user_version)|WITH(?![\s\S]*\b(INSERT|UPDATE|DELETE)\b))/;

const never = () => new Promise(() => {});
let sqlite;

export async function loadSqlite() {
  sqlite ??= await initSqlJs();
}

/** One database file on a real SQLite (sql.js), which can be made to fail. */
export function makeDisk(bytes) {
  const db = new sqlite.Database(bytes && Uint8Array.from(bytes));
  const prepared = new Map();
  let processes = 0;

  function rows(sql, values = []) {
    const statement = prepared.get(sql) ?? db.prepare(sql);
    prepared.set(sql, statement);
    try {
      statement.bind(values);
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.reset();
    }
  }

  const journalIsInMemory = () =>
    db.exec("PRAGMA journal_mode")[0].values[0][0] === "memory";

  const needsDisk = (sql) =>
    sql === "COMMIT" || !(CHANGES_NOTHING.test(sql) || journalIsInMemory());

  const disk = {
    /** How many more statements are written before the disk is full. */
    room: Infinity,
    /** How many more statements are written before SQLite stops dead. */
    life: Infinity,
    /** The next commit lands, and is reported as failed. */
    misreportsCommit: false,
    /** How many statements that could change the file have been sent. */
    writes: 0,
    rows,
    bytes() {
      prepared.clear();
      return Buffer.from(db.export());
    },

    /** Ends every connection, losing what was not committed. */
    disconnect() {
      processes++;
      db.exec("SAVEPOINT any; ROLLBACK; PRAGMA foreign_keys = OFF");
    },

    free: () => db.close(),

    connect() {
      const own = processes;
      async function send(sql, run) {
        if (processes !== own) return never();
        if (needsDisk(sql)) {
          disk.writes++;
          if (disk.life-- <= 0) return never();
          if (disk.room-- <= 0) throw new Error("database or disk is full");
        }
        const result = run();
        if (sql !== "COMMIT" || !disk.misreportsCommit) return result;
        disk.misreportsCommit = false;
        throw new Error("disk I/O error");
      }
      return {
        exec: (sql) => send(sql, () => void db.exec(sql)),
        rows: (sql, values) => send(sql, () => rows(sql, values)),
      };
    },
  };
  return disk;
}
