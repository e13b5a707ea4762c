import { continueAsGuest } from "@/state/profile/thunks";
import { closeSession } from "@/state/session/thunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { shuffleAfterRound, startShoeAt } from "@/state/table/shoeThunks";
import { MIGRATIONS } from "@/storage/migrations";
import { switchRecords } from "@/storage/recordsFiles";
import { killProcess } from "../fakes/sqlite";
import { atTable, makePhone, pass } from "./phone";

/** Outlasts the wait before each of the first few retries. */
const RETRY_MS = 3000;

async function midRound() {
  const phone = await atTable();
  phone.finish("loss");
  phone.deal("me", "8 8");
  phone.run(shuffleAfterRound(true));
  await phone.database.flush();
  return phone;
}

describe("killed at any statement of a write", () => {
  test.each([
    ["a card", (phone) => phone.deal("me", "5")],
    ["a split", (phone) => phone.move("split")],
    ["a win", (phone) => phone.finish("win")],
    ["a new shoe", (phone) => phone.run(startShoeAt(OPEN_ROUND))],
    ["an undo", (phone) => phone.undo()],
    ["the end of a session", (phone) => phone.run(closeSession())],
    ["a new session", (phone) => phone.start()],
  ])("%s reopens as before or after, never between", async (_name, act) => {
    for (let life = 0, written = false; !written; life++) {
      const phone = await midRound();
      const before = phone.records();
      phone.disk.life = life;
      act(phone);
      const after = phone.records();
      expect(after).not.toEqual(before);
      phone.database.flush().then(() => {
        written = true;
      });
      await pass();
      await phone.crash();
      expect(phone.records()).toEqual(written ? after : before);
    }
  });
});

describe("a failed write", () => {
  test("is reported until the disk is freed, and then all is written in order", async () => {
    const phone = await midRound();
    const before = phone.onDisk();
    phone.disk.room = 1;
    phone.deal("me", "5 6");
    await pass();
    expect(phone.state().status.savingFails).toBe(true);
    phone.undo();
    phone.finish("win");
    phone.deal("dealer", "A");
    await pass(5 * RETRY_MS);
    expect(phone.state().status.savingFails).toBe(true);
    expect(phone.onDisk()).toEqual(before);

    phone.disk.room = Infinity;
    await pass(RETRY_MS);
    expect(phone.state().status.savingFails).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
    const records = phone.records();
    await phone.crash();
    expect(phone.records()).toEqual(records);
  });

  test("that had landed after all is not written twice", async () => {
    const phone = await midRound();
    phone.disk.misreportsCommit = true;
    phone.finish("win");
    phone.undo();
    phone.finish("loss");
    await pass();
    phone.deal("me", "5");
    await pass(RETRY_MS);
    expect(phone.state().status.savingFails).toBe(false);
    const records = phone.records();
    await phone.crash();
    expect(phone.records()).toEqual(records);
  });
});

describe("a database that can't be used is left untouched", () => {
  async function fileAfter(sql) {
    const phone = await midRound();
    phone.disk.rows(sql);
    return phone.disk.bytes();
  }

  test("when it is from a newer version", async () => {
    const bytes = await fileAfter(
      `PRAGMA user_version = ${MIGRATIONS.length + 1}`,
    );
    const phone = await makePhone(bytes);
    await expect(phone.launch()).rejects.toMatchObject({ kind: "newer" });
    expect(phone.disk.writes).toBe(0);
  });

  test.each([
    ["has no header", (bytes) => bytes.fill(7, 0, 100), /not a database/],
    ["is cut short", (bytes) => bytes.subarray(0, 6000), /malformed/],
    [
      "has lost its version",
      (bytes) => bytes.fill(0, 60, 64),
      /lost its records/,
    ],
  ])("when it %s", async (_damage, damage, message) => {
    const bytes = damage((await midRound()).disk.bytes());
    const phone = await makePhone(bytes);
    await expect(phone.launch()).rejects.toThrow(message);
    expect(phone.disk.writes).toBe(0);
  });

  test.each([
    ["DELETE FROM entitlements", /lost its plan/],
    ["DELETE FROM ruleSets", /lost its rules/],
    ["DELETE FROM rounds WHERE result IS NULL", /lost its open round/],
    ["UPDATE undoActions SET payload = '{'", /JSON/],
    ["DROP TABLE cards", /no such table/],
  ])("after %s", async (sql, message) => {
    const phone = await midRound();
    phone.disk.rows(sql);
    const bytes = phone.disk.bytes();
    await expect(phone.crash()).rejects.toThrow(message);
    expect(phone.disk.bytes().equals(bytes)).toBe(true);
  });

  test("when it has come back empty", async () => {
    const phone = await atTable();
    killProcess();
    for (const { name } of phone.disk.rows(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    ))
      phone.disk.rows(`DROP TABLE ${name}`);
    phone.disk.rows("PRAGMA user_version = 0");
    await expect(phone.launch()).rejects.toThrow(/lost its records/);
    expect(phone.disk.rows("SELECT * FROM sqlite_master")).toEqual([]);
  });

  test("when it is set aside for a new one", async () => {
    const bytes = Buffer.alloc(4096, 7);
    const phone = await makePhone(bytes);
    await switchRecords("empty");
    await phone.launch();
    await phone.run(continueAsGuest());
    phone.start();
    phone.deal("me", "5");
    await phone.restart();
    expect(phone.hands()).toEqual(["5"]);
    expect(phone.disk.writes).toBe(0);
  });
});
