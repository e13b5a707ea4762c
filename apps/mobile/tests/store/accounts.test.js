import { buyPlan } from "@/state/entitlement/thunks";
import {
  loadRoundLines,
  loadSessionSummary,
  loadSessions,
} from "@/state/history/thunks";
import {
  continueAsGuest,
  createAccount,
  deleteAccount,
  signInWithEmail,
  signInWithGoogle,
  signOut,
} from "@/state/profile/thunks";
import { makeSandbox } from "@/state/sandbox";
import { recordCard } from "@/state/table/cardThunks";
import { loadRound } from "@/state/table/loadRound";
import { saveResult } from "@/state/table/resultThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { atTable, pass, STAKE } from "./phone";

const EMAIL = "ada@example.com";
const PASSWORD = "correct horse";
const PAGE = { before: 99, limit: 99 };

let phone;
beforeEach(async () => {
  phone = await atTable();
});

const create = () => phone.run(createAccount(EMAIL, PASSWORD));

test("a double tap on Create account makes one account", async () => {
  await phone.run(signOut());
  expect(await Promise.all([create(), create()])).toEqual([undefined, "busy"]);
  expect(await create()).toBe("emailTaken");
  expect((await phone.stored()).accounts).toHaveLength(1);
});

test("an account deleted with a write pending leaves nothing, and its email starts empty", async () => {
  phone.deal("me", "K 9");
  await phone.run(signOut());
  const guestOnly = await phone.stored();
  await create();
  phone.start();
  phone.finish("win");
  await phone.database.flush();
  phone.disk.room = 0;
  phone.deal("me", "5");
  await phone.run(deleteAccount());
  await expect(phone.database.flush()).rejects.toThrow("full");
  phone.disk.room = Infinity;
  expect(await phone.stored()).toEqual(guestOnly);

  expect(await create()).toBeUndefined();
  expect(await phone.run(loadSessions(PAGE))).toEqual([]);
  expect(phone.credits()).toBe(3);
});

test("another profile can reach none of the first one's records", async () => {
  phone.deal("me", "K 9");
  const roundId = phone.finish("win");
  const sessionId = phone.view().session.id;
  const guest = phone.records();
  await phone.run(signOut());
  expect(Object.values(phone.records()).flat()).toEqual([]);
  await create();

  expect(await phone.run(loadRound(roundId))).toBe(false);
  expect(await phone.run(loadSessionSummary(sessionId))).toBeNull();
  expect(await phone.run(loadRoundLines(sessionId, PAGE, false))).toEqual([]);
  expect(await phone.run(loadSessions(PAGE))).toEqual([]);
  expect(phone.records()).toMatchObject({
    sessions: [],
    rounds: [],
    cards: [],
  });

  await phone.run(signOut());
  await phone.run(continueAsGuest());
  expect(phone.records()).toEqual(guest);
});

test("a round still loading at sign-out is not brought into memory", async () => {
  const roundId = phone.finish("loss");
  phone.start();
  const loading = phone.run(loadRound(roundId));
  await phone.run(signOut());
  expect(await loading).toBe(false);
  expect(phone.records().rounds).toEqual([]);
});

test("signing out lasts through a restart, and only the right password signs in", async () => {
  await create();
  await phone.run(signOut());
  await phone.restart();
  expect(await phone.run(signInWithEmail(EMAIL, "wrong horse"))).toBe(
    "wrongPassword",
  );
  expect(phone.records().profiles).toEqual([]);
  await phone.run(signInWithEmail(EMAIL, PASSWORD));
  expect(phone.records().profiles).toMatchObject([{ email: EMAIL }]);
  expect(JSON.stringify(await phone.stored())).not.toContain(PASSWORD);
});

test("the tutorial, opened mid-round by a VIP and then killed, changes nothing", async () => {
  await phone.run(buyPlan("annual"));
  phone.deal("me", "K 9");
  const [stored, records] = [await phone.stored(), phone.records()];

  const sandbox = makeSandbox();
  sandbox.dispatch(recordCard(OPEN_ROUND, "me", "A"));
  sandbox.dispatch(
    saveResult(OPEN_ROUND, phone.saving(OPEN_ROUND, "win", STAKE)),
  );
  expect(sandbox.getState().records.entitlements).toMatchObject([
    { vip: false, credits: 2 },
  ]);
  await pass();
  await phone.crash();

  expect(await phone.stored()).toEqual(stored);
  expect(phone.records()).toEqual(records);
});

test("the other ways in work while Google is being asked, and its late answer changes nothing", async () => {
  let answer;
  phone.identity.isSetUp = true;
  phone.identity.signIn = () =>
    new Promise((resolve) => {
      answer = resolve;
    });
  phone.run(signOut());
  const asking = phone.run(signInWithGoogle());
  await pass();
  expect(await phone.run(continueAsGuest())).toBeUndefined();
  answer({ identity: { subject: "1", email: EMAIL } });
  expect(await asking).toBe("cancelled");
  expect((await phone.stored()).profiles).toMatchObject([
    { kind: "guest", signedIn: 1 },
  ]);
});
