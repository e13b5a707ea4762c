import { historyQueries, PAGE_SIZE } from "@/state/history/queries";
import { loadSessionSummary } from "@/state/history/thunks";
import { createAccount, signOut } from "@/state/profile/thunks";
import {
  correctSession,
  deleteSession,
  reopenSession,
} from "@/state/session/editThunks";
import { selectLatestSession } from "@/state/session/selectors";
import { closeSession } from "@/state/session/thunks";
import { atTable, pass } from "./phone";

const { sessions, sessionSummary } = historyQueries.endpoints;
const latest = (phone) => selectLatestSession(phone.state());

function playOne(phone, result) {
  phone.deal("dealer", "10");
  phone.deal("me", "10 9");
  phone.finish(result);
}

test("a corrected name and balance outlast Undo and a restart, in any session", async () => {
  const phone = await atTable({ name: "First" });
  playOne(phone, "loss");
  const first = latest(phone);
  phone.start({ name: "Second" });
  playOne(phone, "loss");
  phone.run(correctSession(first.id, { name: "Trial", startBalance: 50_000 }));
  phone.run(
    correctSession(latest(phone).id, { name: "Friday", startBalance: 0 }),
  );
  phone.undo();
  await phone.restart();
  expect(latest(phone)).toMatchObject({
    name: "Friday",
    startBalance: 0,
    net: 0,
  });
  expect(await phone.run(loadSessionSummary(first.id))).toMatchObject({
    session: { name: "Trial" },
    review: { balances: [50_000, 40_000] },
  });
});

test("a reopened session goes on in its shoe, with the next round", async () => {
  const phone = await atTable();
  playOne(phone, "loss");
  phone.deal("others", "A");
  const { unseen, shoe } = phone.view();
  phone.run(closeSession());
  await phone.restart();
  phone.run(reopenSession(latest(phone).id));
  phone.run(reopenSession(latest(phone).id));
  await phone.restart();
  expect(latest(phone)).toMatchObject({
    status: "active",
    endedAt: null,
    unresolvedCount: 1,
  });
  expect(phone.view()).toMatchObject({ unseen, shoe, round: { number: 3 } });
  expect((await phone.stored()).rounds).toHaveLength(3);
});

test("only the latest session reopens", async () => {
  const phone = await atTable();
  const first = latest(phone);
  phone.start();
  phone.run(closeSession());
  const before = await phone.stored();
  phone.run(reopenSession(first.id));
  expect(await phone.stored()).toEqual(before);
});

test("deleting the active session leaves no trace but its spent credit, and the one before can reopen", async () => {
  const phone = await atTable({ name: "Kept" });
  playOne(phone, "loss");
  const { unseen } = phone.view();
  phone.run(closeSession());
  const before = await phone.stored();
  phone.start({ name: "Trial" });
  playOne(phone, "win");
  phone.deal("me", "5");
  await phone.run(deleteSession(latest(phone)));
  expect(await phone.stored()).toEqual({
    ...before,
    entitlements: [expect.objectContaining({ credits: 2 })],
  });
  phone.run(reopenSession(latest(phone).id));
  expect(phone.view()).toMatchObject({ unseen, session: { name: "Kept" } });
});

test("deleting an earlier session leaves the table alone, and deleting the last leaves none", async () => {
  const phone = await atTable();
  playOne(phone, "loss");
  const first = latest(phone);
  phone.start();
  phone.deal("me", "7 9");
  const memory = phone.records();
  await phone.run(deleteSession(first));
  expect(phone.records()).toEqual(memory);
  expect((await phone.stored()).cards).toHaveLength(2);

  await phone.run(deleteSession(latest(phone)));
  const none = {
    sessions: [],
    ruleSets: [],
    shoes: [],
    rounds: [],
    cards: [],
    undoActions: [],
  };
  expect(phone.records()).toMatchObject(none);
  expect(await phone.stored()).toMatchObject(none);
});

test("a review tells a round sat out from a push", async () => {
  const phone = await atTable();
  playOne(phone, "push");
  phone.finish("push");
  phone.deal("dealer", "9 9");
  phone.finish("push");
  phone.deal("others", "2");
  const { review } = await phone.run(loadSessionSummary(latest(phone).id));
  expect(review.counts).toEqual({
    wins: 0,
    losses: 0,
    pushes: 2,
    satOut: 1,
    unresolved: 0,
  });
});

test("pages hold every session once, newest first", async () => {
  const phone = await atTable();
  for (let more = 0; more < PAGE_SIZE; more++) phone.start();
  await phone.run(sessions.initiate());
  const { data, hasNextPage } = await phone.run(
    sessions.initiate(undefined, { direction: "forward" }),
  );
  expect(data.pages.flat().map(({ number }) => number)).toEqual(
    Array.from({ length: PAGE_SIZE + 1 }, (_, place) => PAGE_SIZE + 1 - place),
  );
  expect(hasNextPage).toBe(false);
});

test("play neither reads for a list under the Table nor touches its cache", async () => {
  const phone = await atTable();
  await phone.run(sessions.initiate());
  await pass(1000);
  const { queries } = phone.state();
  const read = jest.spyOn(phone.database, "read");
  playOne(phone, "loss");
  await pass(1000);
  expect(read).not.toHaveBeenCalled();
  expect(phone.state().queries).toBe(queries);
});

test("nothing read for one profile, even late, reaches the next", async () => {
  const phone = await atTable({ name: "Private" });
  await phone.run(sessions.initiate());
  phone.run(sessionSummary.initiate(latest(phone).id));
  await phone.run(signOut());
  await phone.run(createAccount("other@example.com", "long enough"));
  expect(JSON.stringify(phone.state())).not.toContain("Private");
  expect((await phone.run(sessions.initiate())).data.pages).toEqual([[]]);
});
