import { buyPlan, showDueAd } from "@/state/entitlement/thunks";
import { atTable, pass } from "./phone";

async function adOnLeaving(phone) {
  phone.run(showDueAd("leftTable", () => true));
  await pass();
  const kind = phone.ads.showing()?.kind ?? null;
  await pass(3000);
  return kind;
}

const lose = (phone, rounds) => {
  for (let round = 0; round < rounds; round++) phone.finish("loss");
};

test("an interstitial shows at most once in five finished rounds", async () => {
  const phone = await atTable();
  lose(phone, 5);
  phone.undo();
  expect(await adOnLeaving(phone)).toBeNull();
  lose(phone, 1);
  expect(await adOnLeaving(phone)).toBe("interstitial");
  lose(phone, 4);
  expect(await adOnLeaving(phone)).toBeNull();
});

test("none shows with cards on the table, offline or to a VIP", async () => {
  const phone = await atTable();
  lose(phone, 5);
  phone.deal("me", "5");
  expect(await adOnLeaving(phone)).toBeNull();
  lose(phone, 1);
  phone.offline = true;
  expect(await adOnLeaving(phone)).toBeNull();
  phone.offline = false;
  expect(await phone.run(buyPlan("monthly"))).toBe("active");
  expect(await adOnLeaving(phone)).toBeNull();
});
