import { readFileSync } from "node:fs";
import { exportCsv } from "@/state/history/exportThunks";
import { loadSessions } from "@/state/history/thunks";
import { continueAsGuest, signInWithEmail } from "@/state/profile/thunks";
import { loadRound } from "@/state/table/loadRound";
import { makePhone } from "./phone";

// Each file holds the same play, written by the app at that schema version. Never rewrite one.
const FIXTURES = `${__dirname}/../fixtures`;
const VERSIONS = [1, 2, 3];

describe.each(VERSIONS)("records of version %i", (version) => {
  let phone;
  beforeEach(async () => {
    phone = await makePhone(readFileSync(`${FIXTURES}/records-v${version}.db`));
    await phone.launch();
  });

  test("the guest's history is whole", async () => {
    await phone.run(continueAsGuest());
    expect(
      await phone.run(loadSessions({ before: 99, limit: 99 })),
    ).toMatchObject([
      { name: "Zoë 夜", status: "active", net: -5_000, roundCount: 1 },
      {
        name: "Friday",
        status: "ended",
        net: 33_825,
        roundCount: 3,
        unresolvedCount: 1,
      },
    ]);
    await phone.run(exportCsv());
    expect(phone.shared[0].text.split("\r\n").slice(1, -1)).toEqual([
      "Friday,1,1,30,win,30,[6 10 9],[8 3 10] [8 K],[7],2026-01-15T12:00:00.000Z",
      "Friday,2,2,2.55,blackjack,3.825,,[A K],,2026-01-15T12:00:00.000Z",
      "Friday,2,3,10,unresolved,,,[5],,2026-01-15T12:00:00.000Z",
      "Zoë 夜,1,1,10,surrender,-5,[A],[10 6],,2026-01-15T12:00:00.000Z",
    ]);
    expect(phone.disk.rows("PRAGMA integrity_check")).toEqual([
      { integrity_check: "ok" },
    ]);
    expect(phone.disk.rows("PRAGMA foreign_key_check")).toEqual([]);
  });

  test("the open round resumes, and its stored undo steps still work", async () => {
    await phone.run(continueAsGuest());
    expect([phone.hands(), phone.credits()]).toEqual([["7"], 1]);
    expect(phone.view().rules).toMatchObject({
      decks: 8,
      h17: true,
      surrender: true,
    });
    phone.undo();
    expect(phone.hands()).toEqual(["7 9"]);
    for (let step = 0; step < 3; step++) phone.undo();
    await phone.restart();
    expect([phone.hands(), phone.view().session.net]).toEqual([["10 6"], 0]);
  });

  test("a split round opens with its hands, and the bet that explains its stake", async () => {
    await phone.run(continueAsGuest());
    const [{ id }] = phone.disk.rows(
      "SELECT id FROM rounds WHERE result = 'win'",
    );
    await phone.run(loadRound(id));
    expect(phone.view(id).round).toMatchObject({
      stake: 30_000,
      bets: [10_000],
      extra: 0,
    });
    expect(phone.hands(id)).toEqual(["8 3 10 x2", "8 K"]);
  });

  test("the account signs in with its plan", async () => {
    expect(
      await phone.run(signInWithEmail("ada@example.com", "correct horse")),
    ).toBeUndefined();
    expect([phone.plan().plan, phone.isVip()]).toEqual(["annual", true]);
  });
});
