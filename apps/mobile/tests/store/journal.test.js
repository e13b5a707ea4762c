import { journalFor } from "@/storage/journal";
import { atTable, pass } from "./phone";

jest.mock("@/storage/journal");

test("a page that closes before or just after its write has each action once", async () => {
  let kept = null;
  journalFor.mockReturnValue({
    read: () => JSON.parse(kept),
    keep(pending) {
      kept = JSON.stringify(pending);
    },
  });
  const phone = await atTable();
  phone.deal("me", "7 9");
  phone.undo();
  phone.deal("me", "8");
  const beforeWrite = kept;
  expect(phone.onDisk().cards).toEqual([]);
  await phone.crash();
  expect(phone.hands()).toEqual(["7 8"]);

  await pass(100);
  kept = beforeWrite;
  await phone.crash();
  expect(phone.hands()).toEqual(["7 8"]);
  expect(phone.steps()).toBe(2);
});
