import { exportCsv } from "@/state/history/exportThunks";
import { loadSessions } from "@/state/history/thunks";
import { continueAsGuest } from "@/state/profile/thunks";
import { put, set, shift } from "@/state/records/edits";
import { recordsEdited } from "@/state/records/slice";
import { closeSession } from "@/state/session/thunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { shuffleAfterRound, startShoeAt } from "@/state/table/shoeThunks";
import { queuedDatabase } from "@/storage/database";
import { failureOf } from "@/storage/failures";
import { host } from "@/storage/host";
import { MIGRATIONS } from "@/storage/migrations";
import { preferences } from "@/storage/preferences";
import { recordsFiles, switchRecords } from "@/storage/recordsFiles";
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

describe("on a full disk", () => {
  test("History and the CSV file have every round, saved or not, and the file is untouched", async () => {
    const phone = await midRound();
    const before = phone.onDisk();
    phone.disk.room = 0;
    phone.finish("push");
    expect(
      await phone.run(loadSessions({ before: 99, limit: 99 })),
    ).toMatchObject([{ roundCount: 2 }]);
    expect(await phone.run(exportCsv())).toBe("done");
    expect(phone.shared[0].text).toMatch(/,loss,.*\r\n.*,push,/);
    expect(phone.state().status.savingFailure.kind).toBe("full");
    expect(phone.onDisk()).toEqual(before);
  });

  test("SQLite is left alone once it has failed as often as its host can bear", async () => {
    const limit = jest.replaceProperty(host, "mostFailedWrites", 5);
    const phone = await midRound();
    phone.disk.room = phone.disk.writes = 0;
    phone.deal("me", "5");
    await pass(20 * RETRY_MS);
    limit.restore();
    expect(phone.disk.writes).toBe(5);
    expect(phone.state().status.savingFailure.detail).toMatch(/Too many/);
  });
});

test("a write that gets no answer is reported, and reads say so", async () => {
  const phone = await midRound();
  phone.disk.life = 0;
  phone.deal("me", "5");
  const early = phone.database.read(async () => {}).catch(failureOf);
  await pass(3000);
  expect(phone.state().status.savingFailure.kind).toBe("stalled");
  const late = phone.database.read(async () => {}).catch(failureOf);
  await pass(5000);
  expect(await late).toMatchObject({ kind: "stalled" });
  await pass(7000);
  expect(await early).toMatchObject({ kind: "stalled" });
});

test("a slow queue that keeps writing under quick taps is no stall", async () => {
  let waiting = 0;
  const database = queuedDatabase({
    add: () => waiting++,
    isEmpty: () => waiting === 0,
    write() {
      waiting = 0;
      return new Promise((written) => setTimeout(written, 1000));
    },
  });
  const listener = jest.fn();
  database.watch(listener);
  for (let tap = 0; tap < 20; tap++) {
    database.save([{}]);
    await pass(500);
  }
  expect(listener).not.toHaveBeenCalled();
});

test("a renumbering whose commit was misreported is not repeated", async () => {
  const phone = await midRound();
  phone.disk.misreportsCommit = true;
  phone.database.save([shift("rounds", phone.view().session.id, 2, 1)]);
  const numbers = () =>
    phone.database.read((select) =>
      select("SELECT number FROM rounds ORDER BY 1"),
    );
  expect(await numbers()).toEqual([{ number: 1 }, { number: 3 }]);
  await pass(RETRY_MS);
  expect(await numbers()).toEqual([{ number: 1 }, { number: 3 }]);
  expect(phone.state().status.savingFails).toBe(false);
});

test("an action that can never be written is taken back and named, and saving goes on", async () => {
  const phone = await midRound();
  const [card] = phone.records().cards;
  phone.run(
    recordsEdited([
      set("cards", card.id, { rank: "2" }),
      put("cards", { ...card, id: "stray", roundId: "none" }),
    ]),
  );
  await pass();
  expect(phone.hands()).toEqual(["8 8"]);
  expect(phone.state().status).toMatchObject({
    savingFails: false,
    loss: expect.stringMatching(/FOREIGN KEY/),
  });
  phone.deal("me", "5");
  await phone.restart();
  expect(phone.hands()).toEqual(["8 8 5"]);
});

describe("a database that can't be used is left untouched", () => {
  async function expectDamage(launch, message) {
    expect(await launch.catch(failureOf)).toEqual({
      kind: "damaged",
      detail: expect.stringMatching(message),
    });
  }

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
    await expectDamage(phone.launch(), message);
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
    await expectDamage(phone.crash(), message);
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
    await expectDamage(phone.launch(), /lost its records/);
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

test("switching reaches every file in turn, the one that format 3 set aside included", async () => {
  await makePhone();
  await preferences.set("recordsFile", "records-1768478400000.db");
  await switchRecords("empty");
  const visited = [];
  for (let step = 0; step < 3; step++) {
    await switchRecords("setAside");
    visited.push((await recordsFiles()).inUse);
  }
  expect(visited).toEqual([
    "records.db",
    "records-1768478400000.db",
    "records-3.db",
  ]);
});
