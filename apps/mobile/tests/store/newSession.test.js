import { FIRST_RULES, RULE_KEYS, unconfirmedIn } from "@blackjack/rules";
import { everyRuleMarked } from "@/state/draft/confirmations";
import { loadRecentTables, returnToTable } from "@/state/draft/recentThunks";
import { selectDraftRules, selectOffered } from "@/state/draft/selectors";
import { draftChanged } from "@/state/draft/slice";
import { changeRules } from "@/state/session/ruleThunks";
import { selectLatestRules } from "@/state/session/selectors";
import { startSession } from "@/state/session/thunks";
import { readRecentTables } from "@/storage/recentTables";
import { atTable } from "./phone";

const confirmed = everyRuleMarked(true);

test("a confirmation on the form doesn't pass to a value that the active session takes later", async () => {
  const phone = await atTable();
  phone.run(draftChanged({ confirmed }));
  phone.run(changeRules({ h17: true, bjPayout: "6:5" }));
  expect(unconfirmedIn(selectDraftRules(phone.state()))).toEqual([
    "h17",
    "bjPayout",
  ]);
  phone.start();
  const rules = selectLatestRules(phone.state());
  expect(rules).toMatchObject({ h17: true, bjPayout: "6:5" });
  expect(unconfirmedIn(rules)).toEqual(["h17", "bjPayout"]);
});

test.each([
  ["the form", draftChanged, selectDraftRules],
  ["the table", changeRules, selectLatestRules],
])(
  "on %s, a changed rule is unconfirmed, even if it is changed back",
  async (_, change, select) => {
    const phone = await atTable();
    phone.run(change({ h17: true, confirmed }));
    phone.run(change({ h17: true }));
    expect(unconfirmedIn(select(phone.state()))).toEqual([]);
    phone.run(change({ peek: "never" }));
    phone.run(change({ peek: "both" }));
    expect(unconfirmedIn(select(phone.state()))).toEqual(["peek"]);
  },
);

test.each([
  [500_000, 475_000],
  [5_000, 0],
])(
  "after losing 25 of %i thousandths, the form offers %i",
  async (startBalance, balance) => {
    const phone = await atTable({ decks: 8 });
    phone.run(
      startSession({ name: "Late", startBalance, defaultStake: 25_000 }),
    );
    phone.finish("loss", 25_000);
    await phone.restart();
    expect(selectOffered(phone.state())).toEqual({
      number: 3,
      balance,
      stake: 25_000,
    });
    expect(selectDraftRules(phone.state()).decks).toBe(8);
  },
);

test("recent tables are this profile's last three that differ, each under its latest name", async () => {
  const phone = await atTable({ name: "Oldest", surrender: true });
  phone.start({ ...FIRST_RULES, name: "Europe", peek: "never" });
  phone.start({ ...FIRST_RULES, name: "Strip", h17: true });
  phone.start({ name: "Big shoe", decks: 8 });
  phone.start({
    ...FIRST_RULES,
    name: "Europe again",
    peek: "never",
    decks: 6,
  });
  const tables = await phone.run(loadRecentTables());
  expect(tables.map(({ name }) => name)).toEqual([
    "Europe again",
    "Big shoe",
    "Strip",
  ]);
  expect(tables[1].rules).toEqual({ ...FIRST_RULES, h17: true, decks: 8 });
  expect(
    await phone.database.read((select) =>
      readRecentTables(select, "another", 3),
    ),
  ).toEqual([]);
});

test("picking another table brings its rules, decks and stake, all unconfirmed", async () => {
  const phone = await atTable();
  phone.run(draftChanged({ h17: true, decks: 8 }));
  phone.run(
    startSession({ name: "High", startBalance: 0, defaultStake: 100_000 }),
  );
  const [latest, earlier] = await phone.run(loadRecentTables());
  phone.run(draftChanged({ confirmed }));
  phone.run(returnToTable(latest));
  expect(unconfirmedIn(selectDraftRules(phone.state()))).toEqual([]);

  phone.run(returnToTable(earlier));
  const rules = selectDraftRules(phone.state());
  expect(rules).toMatchObject({ ...FIRST_RULES, decks: 6 });
  expect(unconfirmedIn(rules)).toEqual(RULE_KEYS);
  expect(selectOffered(phone.state()).stake).toBe(10_000);
});
