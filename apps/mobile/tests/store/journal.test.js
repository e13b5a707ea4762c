import { readFileSync } from "node:fs";
import { signOut } from "@/state/profile/thunks";
import { openJournal } from "@/storage/journal";
import { MIGRATIONS } from "@/storage/migrations";
import { preferences } from "@/storage/preferences";
import { atTable, makePhone, pass } from "./phone";

jest.mock("@/storage/journal");

let kept;
beforeEach(() => {
  kept = "";
  openJournal.mockImplementation(async () => ({
    copies: [kept],
    append(line) {
      kept += line;
    },
    replace(lines) {
      kept = lines;
    },
  }));
});

/** The cards reach the journal, and never the database. */
async function withUnwritten(ranks) {
  const phone = await atTable();
  phone.disk.life = 0;
  phone.deal("me", ranks);
  return phone;
}

test("a page that closes before or just after its write has each action once", async () => {
  const phone = await withUnwritten("7 9");
  phone.undo();
  phone.deal("me", "8");
  const beforeWrite = kept;
  expect(JSON.parse(kept.split("\n")[0]).format).toBe(MIGRATIONS.length);
  await phone.crash();
  expect([phone.hands(), kept]).toEqual([["7 8"], ""]);

  kept = beforeWrite;
  await phone.crash();
  expect([phone.hands(), phone.steps()]).toEqual([["7 8"], 2]);
  expect(phone.state().status.loss).toBeNull();
});

test("on a disk that is still full, the app opens with what the journal holds", async () => {
  const phone = await withUnwritten("7 9");
  phone.disk.room = 0;
  await phone.crash();
  expect(phone.hands()).toEqual(["7 9"]);
  expect(phone.state().status.savingFailure.kind).toBe("full");

  phone.run(signOut());
  await phone.crash();
  expect(phone.records().profiles).toEqual([]);
});

test.each([
  ["is cut short", (lines) => [lines[0], lines[1].slice(0, 90)]],
  ["lacks a line", (lines) => [lines[0], lines[2]]],
  [
    "has a line of another format",
    (lines) => lines.with(1, lines[1].replace(/"format":\d+/, '"format":3')),
  ],
  [
    "has an edit that can never be written",
    (lines) => lines.with(1, lines[1].replace('"row":"me"', '"row":"floor"')),
  ],
  [
    "names a column that doesn't exist",
    (lines) => lines.with(1, lines[1].replace('"rank"', '"suit"')),
  ],
])(
  "a journal that %s opens as far as it is sound, and says so",
  async (_how, damage) => {
    const phone = await withUnwritten("7 9 2");
    kept = damage(kept.split("\n")).join("\n");
    await phone.crash();
    expect(phone.hands()).toEqual(["7"]);
    expect(phone.state().status.loss).toEqual(expect.any(String));
    expect(phone.state().records.undoActions.at(-1).type).toBe("missedCards");

    phone.deal("me", "5");
    await phone.restart();
    expect(phone.hands()).toEqual(["7 5"]);
    expect(phone.state().status).toMatchObject({
      loss: null,
      savingFails: false,
    });
  },
);

describe("format 3's unversioned journal", () => {
  let phone;
  beforeEach(async () => {
    phone = await makePhone(
      readFileSync(`${__dirname}/../fixtures/records-v3.db`),
    );
    const one = (sql) => phone.disk.rows(sql)[0];
    const round = one("SELECT id FROM rounds WHERE result IS NULL");
    const local = one(
      "SELECT id, externalId FROM profiles WHERE kind = 'local'",
    );
    const card = { roundId: round.id, row: "me", handIndex: 0, deleted: false };
    // biome-ignore format: one edit a line
    kept = JSON.stringify({
      from: one("SELECT editsWritten FROM progress").editsWritten - 1,
      edits: [
        { op: "put", table: "cards", record: { ...card, id: "counted as written", rank: "K", seq: 8 } },
        { op: "put", table: "cards", record: { ...card, id: "pending", rank: "4", seq: 9 } },
        { op: "set", table: "rounds", id: round.id, fields: { doubled: [false], nettedStakes: null, chosenOutcomes: [] } },
        { op: "drop", table: "profiles", id: local.id },
        { op: "drop", table: "accounts", id: local.externalId },
      ],
    });
    await preferences.set(
      "profileId",
      one("SELECT id FROM profiles WHERE kind = 'guest'").id,
    );
  });

  function expectWhole() {
    expect(phone.hands()).toEqual(["7 4"]);
    expect(phone.onDisk().entitlements).toHaveLength(1);
    expect(phone.state().status).toMatchObject({
      loss: null,
      savingFails: false,
    });
  }

  test("is written once, before the migration, and its player stays signed in", async () => {
    const released = kept;
    await phone.launch();
    expectWhole();
    kept = released;
    await phone.crash();
    expectWhole();
  });

  test("waits, with the file, until a full disk has room", async () => {
    phone.disk.room = 0;
    await expect(phone.launch()).rejects.toThrow("full");
    phone.disk.room = Infinity;
    await phone.crash();
    expectWhole();
  });

  test("outlasts a launch that is killed at any statement", async () => {
    let isOpen = false;
    for (let life = 0; !isOpen; life++) {
      phone.crash().then(() => {
        isOpen = true;
      });
      phone.disk.life = life;
      await pass();
    }
    await phone.crash();
    expectWhole();
  });
});
