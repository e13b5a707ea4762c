import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { chartCellAt, FIRST_RULES, pipsLabel, UPCARDS } from "../index";

const LETTERS = {
  hit: "h",
  stand: "s",
  double: "d",
  split: "p",
  surrender: "r",
};

test("every cell matches the published 4-8 deck chart", () => {
  const rows = parse(
    readFileSync(`${__dirname}/../../fixtures/strategy-chart.csv`),
    { columns: true },
  );
  expect(rows).toHaveLength(912);
  for (const row of rows) {
    const [, kind, figure] = row.hand.match(/([a-z]+)(\w+)/);
    const rules = {
      ...FIRST_RULES,
      h17: row.h17 === "true",
      das: row.das === "true",
      doubleOn: row.doubleOn,
      surrender: row.surrender === "true",
    };
    const ours = UPCARDS.map((upcard) =>
      chartCellAt({ kind, figure: Number(figure) || 1 }, upcard, rules)
        .map((play) => LETTERS[play])
        .join(""),
    );
    const published = UPCARDS.map((upcard) =>
      row[pipsLabel(upcard)].toLowerCase(),
    );
    expect([row, ours]).toEqual([row, published]);
  }
});
