import { act, fireEvent, render, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Dimensions, StyleSheet } from "react-native";
import { toast } from "@/components/ui/Toasts";
import { Txt } from "@/components/ui/Txt";
import {
  continueAsGuest,
  deal,
  install,
  shown,
  startSession,
  tap,
  textsOf,
  wait,
} from "../acceptance/player";
import { hostsFrom } from "../fakes/layout";

function setFontScale(fontScale) {
  const size = { width: 390, height: 800, scale: 3, fontScale };
  act(() => Dimensions.set({ window: size, screen: size }));
}

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

const scrolls = (id) =>
  hostsFrom(shown(id)).some(({ type }) => type === "RCTScrollView");

beforeEach(() => setFontScale(1));

describe.each([1, 2])("at %i times the text size", (scale) => {
  // LeagueSpartan_700Bold.ttf: hhea's ascent and descent, and head's highest and lowest ink, in ems.
  const [ASCENT, DESCENT, HIGHEST, LOWEST] = [0.7, 0.22, 1.122, 0.293];

  test.each(["hero", "title", "body", "smallStrong", "fine"])(
    "%s has room for accents, and takes no more space for it",
    (variant) => {
      setFontScale(scale);
      const { getByText } = render(
        <Txt variant={variant} style={{ marginVertical: 4 }}>
          ẾÅÉ
        </Txt>,
      );
      const text = styleOf(getByText("ẾÅÉ"));
      const em = text.fontSize * scale;
      const leading = (text.lineHeight * scale - (ASCENT + DESCENT) * em) / 2;
      expect(text.paddingTop + leading + ASCENT * em).toBeGreaterThanOrEqual(
        HIGHEST * em,
      );
      expect(
        text.paddingBottom + leading + DESCENT * em,
      ).toBeGreaterThanOrEqual(LOWEST * em);
      expect(text.paddingTop + text.marginTop).toBe(4);
      expect(text.paddingBottom + text.marginBottom).toBe(4);
    },
  );
});

describe("in the app", () => {
  beforeEach(async () => {
    await install();
    await continueAsGuest();
  });

  test("with large text the advice gets more room, and keys and results scroll into reach", async () => {
    const room = () =>
      hostsFrom(shown("advice"))
        .map(styleOf)
        .map(({ height, minHeight }) => height ?? minHeight)
        .find((height) => height > 0);
    await startSession();
    await deal({ dealer: [10], me: [10, 9] });
    const usual = room();
    await tap("finish-round");
    expect(scrolls("result-unresolved")).toBe(false);

    setFontScale(2);
    expect(scrolls("result-unresolved")).toBe(true);
    await tap("back");
    expect(room()).toBeGreaterThanOrEqual(usual * 2);
    expect(scrolls("key-others-K")).toBe(true);
    expect(scrolls("finish-round")).toBe(false);
    await tap("finish-round", "result-win");
    expect(shown("round-result")).toHaveTextContent(/\+10/);
  });

  test("a screen reader is told of a field's error and of a toast", async () => {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
    await tap("home-new-session");
    announce.mockClear();
    fireEvent.changeText(shown("field-stake"), "0");
    await tap("form-submit");
    act(() => toast("No more of these"));
    await wait();
    expect(announce.mock.calls.map(([text]) => text)).toEqual([
      textsOf("form-error")[0],
      "No more of these",
    ]);
  });

  test("the number pad's button is in the app's language", async () => {
    await tap("home-new-session");
    expect(
      ["field-balance", "field-stake"].map(
        (id) => shown(id).props.inputAccessoryViewButtonLabel,
      ),
    ).toEqual(["Next", "Done"]);
  });

  test("Turkish capitals keep their dot when the system makes capitals as English does", async () => {
    await tap("home-settings", "open-language", "language-tr", "back");
    await startSession();
    const capitals = screen.UNSAFE_root.findAll(
      (node) =>
        node.type === "Text" && styleOf(node).textTransform === "uppercase",
    ).map(({ children }) => children.join("").toUpperCase());
    expect(capitals).toContain("KRUPİYE");
  });
});
