import { ROWS } from "@blackjack/rules";
import { useState } from "react";
import { View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { layout } from "@/components/ui/Panel";
import { SpotContext } from "@/components/ui/tap/Spotlight";
import { makeSandbox } from "@/state/sandbox";
import { recordCard } from "@/state/table/cardThunks";
import { OPEN_ROUND, selectRoundView } from "@/state/table/roundView";
import { goBack } from "../common/goBack";
import type { TableLinks } from "../table/sheets/TableSheet";
import { Table } from "../table/Table";
import { COACH_HEIGHT, Coach } from "./Coach";
import { STEPS } from "./script";

const stay = () => {};
const LINKS: TableLinks = {
  back: goBack,
  rules: stay,
  paywall: stay,
  rounds: stay,
  round: stay,
  end: stay,
};

/** The real Table on a store of its own, with one control live at a time. */
export function Tutorial() {
  const insets = useSafeAreaInsets();
  const [store] = useState(makeSandbox);
  const [index, setIndex] = useState(0);
  const step = STEPS[index];
  if (!step) return null;

  function advance() {
    if (
      step?.saves &&
      selectRoundView(store.getState(), OPEN_ROUND).cards.length > 0
    )
      return;
    const next = STEPS[index + 1];
    if (!next) return goBack();
    for (const row of ROWS)
      for (const rank of next.deal?.[row] ?? [])
        store.dispatch(recordCard(OPEN_ROUND, row, rank));
    setIndex(index + 1);
  }

  return (
    <View style={layout.fill}>
      <Provider store={store}>
        <SpotContext
          value={{
            target: step.tap ?? step.show,
            live: !!step.tap,
            onHit: advance,
            onLeave: goBack,
            onSheetDismissed: () => step.inSheet && setIndex(index - 1),
          }}
        >
          <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
            <Table
              links={LINKS}
              sample
              heightTaken={COACH_HEIGHT + insets.bottom}
            />
          </SafeAreaInsetsContext>
        </SpotContext>
      </Provider>
      <Coach
        step={step}
        last={index === STEPS.length - 1}
        onNext={advance}
        onExit={goBack}
      />
    </View>
  );
}
