import { parse } from "csv-parse/sync";
import { buyPlan } from "@/state/entitlement/thunks";
import { exportCsv, ROUNDS_PER_PAGE } from "@/state/history/exportThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { startShoeAt } from "@/state/table/shoeThunks";
import { atTable } from "./phone";

const read = ({ text }) =>
  parse(text, {
    bom: true,
    columns: true,
    cast: true,
    record_delimiter: "\r\n",
  });

test("a name like a formula stays text and a negative payout stays a number", async () => {
  const phone = await atTable({ name: '=1+1, "Zoë" 夜' });
  phone.deal("dealer", "10 6");
  phone.deal("me", "8 8");
  phone.move("split");
  phone.deal("me", "3 K 10");
  phone.finish("loss", 12_500);
  phone.deal("others", "A");
  phone.finish("unresolved");
  phone.deal("me", "2");

  expect(await phone.run(exportCsv(phone.view().session))).toBe("done");
  const [file] = phone.shared;
  expect(file.text).toMatch(
    /^\ufeffsession,shoe,round,stake,result,payout,dealerCards,myCards,otherCards,createdAt\r\n/,
  );
  const common = {
    session: `'=1+1, "Zoë" 夜`,
    shoe: 1,
    createdAt: "2026-01-15T12:00:00.000Z",
  };
  expect(read(file)).toEqual([
    {
      ...common,
      round: 1,
      stake: 25,
      result: "loss",
      payout: -25,
      dealerCards: "[10 6]",
      myCards: "[8 3 K] [8 10]",
      otherCards: "",
    },
    {
      ...common,
      round: 2,
      stake: 10,
      result: "unresolved",
      payout: "",
      dealerCards: "",
      myCards: "",
      otherCards: "[A]",
    },
  ]);
  expect(phone.credits()).toBe(3);
});

test.each(["Fri;=1+1", "Fri|@SUM(1)", 'Fri";=1+1'])(
  "%j is one cell, whichever separators a spreadsheet splits at",
  async (name) => {
    const phone = await atTable({ name });
    phone.finish("push");
    phone.start({ name: "Friday" });
    phone.finish("loss");
    await phone.run(exportCsv());
    const [{ text }] = phone.shared;
    const rows = parse(text, { bom: true, delimiter: [",", ";", "\t", "|"] });
    expect(rows.map(([first]) => first)).toEqual(["session", name, "Friday"]);
    expect(text.split("\r\n")[2]).toBe(
      "Friday,1,1,10,loss,-10,,,,2026-01-15T12:00:00.000Z",
    );
  },
);

test("the whole history comes oldest first under one header", async () => {
  const phone = await atTable({ name: "First" });
  phone.finish("surrender", 10);
  phone.start({ name: "Empty" });
  phone.start({ name: "Last" });
  phone.finish("push");
  await phone.run(exportCsv());
  expect(read(phone.shared[0])).toMatchObject([
    { session: "First", payout: -0.005 },
    { session: "Last", payout: 0 },
  ]);
});

test("exporting needs a credit or VIP", async () => {
  const phone = await atTable();
  for (let wins = 0; wins < 3; wins++) phone.finish("win");
  expect(await phone.run(exportCsv())).toBe("needsPlan");
  expect(phone.shared).toEqual([]);
  await phone.run(buyPlan("monthly"));
  expect(await phone.run(exportCsv())).toBe("done");
});

test("no round is lost or repeated between pages, and one session exports alone", async () => {
  const lengths = { A: 3, B: ROUNDS_PER_PAGE + 1, C: 2 };
  const phone = await atTable({ name: "Empty" });
  const sessions = {};
  for (const [name, length] of Object.entries(lengths)) {
    phone.start({ name });
    for (let round = 1; round <= length; round++) {
      phone.finish("push");
      if (round % 50 === 0) phone.run(startShoeAt(OPEN_ROUND));
    }
    sessions[name] = phone.view().session;
  }
  await phone.run(exportCsv());
  await phone.run(exportCsv(sessions.B));

  const roundsOf = (session) =>
    Array.from({ length: lengths[session] }, (_, i) => `${session}${i + 1}`);
  const [all, one] = phone.shared.map((file) =>
    read(file).map(({ session, round }) => `${session}${round}`),
  );
  expect(all).toEqual(["A", "B", "C"].flatMap(roundsOf));
  expect(one).toEqual(roundsOf("B"));
});
