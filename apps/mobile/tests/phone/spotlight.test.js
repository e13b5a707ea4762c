import { fireEvent, renderRouter } from "expo-router/testing-library";
import { ScrollView } from "react-native";
import { TopBar } from "@/components/layout/TopBar";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { QuickTapScroller } from "@/components/ui/tap/QuickTapScroller";
import { SpotContext } from "@/components/ui/tap/Spotlight";
import { Touch } from "@/components/ui/tap/Touch";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { shown, tap } from "../acceptance/player";
import { place } from "../fakes/layout";

let heard;
const say = (what) => () => heard.push(what);

function teach(children) {
  heard = [];
  const spot = {
    target: "wanted",
    live: true,
    onHit: say("hit"),
    onLeave: say("left"),
    onSheetDismissed: say("dismissed"),
  };
  renderRouter({
    index: () => (
      <LanguageProvider saved="en">
        <SpotContext value={spot}>{children}</SpotContext>
      </LanguageProvider>
    ),
  });
}

test("only the control with the lesson's anchor acts, and Back leaves the lesson", async () => {
  teach(
    <TopBar onBack={say("back")}>
      <Touch testID="wanted" onPress={say("other")} />
      <Touch testID="anchored" anchor="wanted" onPress={say("pressed")} />
    </TopBar>,
  );
  await tap("wanted", "anchored", "back");
  expect(heard).toEqual(["pressed", "hit", "left"]);
});

test("a sheet's X closes the sheet and stays in the lesson", async () => {
  teach(<Sheet title="Result" onClose={say("closed")} />);
  await tap("back");
  expect(heard).toEqual(["closed", "dismissed"]);
});

test("a highlighted control that is out of sight is scrolled into view", () => {
  place({ viewport: [0, 50, 360, 400], "tutorial-target": [0, 500, 44, 44] });
  teach(
    <QuickTapScroller>
      <Touch anchor="wanted" onPress={say("pressed")} />
    </QuickTapScroller>,
  );
  fireEvent(shown("tutorial-target"), "layout");
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 102,
    animated: false,
  });
});
