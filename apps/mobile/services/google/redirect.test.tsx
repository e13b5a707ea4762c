import { router } from "expo-router";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { Linking, Text } from "react-native";
import * as nativeIntent from "@/app/+native-intent";
import { expo } from "../../app.json";
import { phoneRedirectUri } from "./redirect";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: require("../../app.json").expo },
}));

const REPLY = "app.blackjackcards.tool:/oauth?state=a&code=b";

test("the redirect uses the scheme that Android hands to the app", () => {
  const schemes = expo.android.intentFilters.map(({ data }) => data.scheme);
  expect(schemes.map((scheme) => `${scheme}:/oauth`)).toContain(
    phoneRedirectUri(),
  );
});

test("a redirect that starts the app opens its first screen", () => {
  expect(nativeIntent.redirectSystemPath({ path: REPLY, initial: true })).toBe(
    "/",
  );
});

test("the router stays put for a redirect and follows other links", async () => {
  const subscribe = jest.spyOn(Linking, "addEventListener");
  const open = (url) =>
    act(async () => {
      for (const [, listener] of subscribe.mock.calls) await listener({ url });
    });
  const routes = renderRouter({
    "+native-intent": nativeIntent,
    index: () => <Text>Home</Text>,
    "sign-in": () => <Text>Sign in</Text>,
    help: () => <Text>Help</Text>,
  });
  act(() => router.push("/sign-in"));

  await open(REPLY);
  expect(routes.getPathname()).toBe("/sign-in");

  await open("blackjackcards://help");
  expect(screen.getByText("Help")).toBeTruthy();
});
