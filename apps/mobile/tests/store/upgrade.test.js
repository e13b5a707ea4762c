import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { settle } from "@blackjack/rules";
import { exportCsv } from "@/state/history/exportThunks";
import { continueAsGuest } from "@/state/profile/thunks";
import { loadRound } from "@/state/table/loadRound";
import { makePhone } from "./phone";

// Written by 88650e6: 700 random actions, and what it then showed before and after each of 200 Undos. Never rewrite them.
const FIXTURE = `${__dirname}/../fixtures/random-play-v3`;

let phone;
beforeEach(async () => {
  phone = await makePhone(gunzipSync(readFileSync(`${FIXTURE}.db.gz`)));
  await phone.launch();
  await phone.run(continueAsGuest());
});

async function summary() {
  await phone.run(exportCsv());
  const { selected, round, shoe, shoeRounds, seen, session } = phone.view();
  return [
    createHash("sha256")
      .update(phone.shared.pop().text)
      .digest("hex")
      .slice(0, 8),
    phone.hands().join("|"),
    selected,
    round.number,
    shoe.index,
    seen.length,
    shoeRounds.some(({ missedCards }) => missedCards),
    round.shuffleAfter > 0,
    session.net,
    session.unresolvedCount,
  ].join(";");
}

test("the export, the open round and the totals are those of format 3 after each of its 200 Undos", async () => {
  const expected = readFileSync(`${FIXTURE}.txt`, "utf8").trim().split("\n");
  expect(expected).toHaveLength(201);
  for (const line of expected) {
    expect(await summary()).toBe(line);
    phone.undo();
  }
  expect(phone.steps()).toBe(0);
});

test("every old round's hands, bet and further amount give the payout that it saved", async () => {
  const rounds = phone.disk.rows(
    "SELECT id, payout, extra FROM rounds WHERE payout IS NOT NULL",
  );
  expect(rounds.filter(({ extra }) => extra !== 0).length).toBeGreaterThan(0);
  for (const { id, payout } of rounds) {
    await phone.run(loadRound(id));
    const { deal, rules } = phone.view(id);
    expect(settle(deal, rules).payout).toBe(payout);
  }
});
