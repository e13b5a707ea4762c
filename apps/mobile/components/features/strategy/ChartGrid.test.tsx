import { adviceFor, FIRST_RULES } from "@blackjack/rules";
import { render, screen } from "@testing-library/react-native";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { spotOf } from "../../../../../packages/blackjack-rules/fixtures/spots";
import { ChartGrid } from "./ChartGrid";

test("cells follow the rules, and the marked one speaks the hand's real total", () => {
  const rules = { ...FIRST_RULES, peek: "never" };
  render(
    <LanguageProvider saved="en">
      <ChartGrid
        kind="hard"
        rules={rules}
        playWords={{ hit: "Hit", stand: "Stand", double: "Double" }}
        marked={adviceFor(spotOf("10 4 6", "9"), rules)}
      />
    </LanguageProvider>,
  );
  expect(
    screen.getByLabelText("Hard 11, Dealer 9: Double / Hit"),
  ).toHaveTextContent("Dh");
  expect(screen.getByLabelText("Hard 11, Dealer 10: Hit")).toHaveTextContent(
    "H",
  );
  expect(screen.getByTestId("chart-current")).toHaveAccessibleName(
    "Hard 20 v 9. Stand. Your hand now",
  );
});
