import { parseName } from "./formChecks";

// biome-ignore format: one list
test.each(["\u200b", " \u200d \u2060", "\u00ad", "\u200f", "\u3164", "\u2800", "\ufe0f", "\u{e0020}"])(
  "a name of nothing but %j is empty",
  (text) => expect(parseName(text)).toEqual({ value: "" }),
);

test.each(["👨\u200d👩\u200d👧", "می\u200cروم", "♠\ufe0f", "7"])(
  "the name %j is kept whole",
  (value) => expect(parseName(value)).toEqual({ value }),
);

test("a name can't change the direction of the text around it", () => {
  expect(parseName("\u2069\u202eFriday")).toEqual({ value: "Friday" });
});
