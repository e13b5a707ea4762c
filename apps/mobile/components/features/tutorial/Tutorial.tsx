import { useState } from "react";
import { View } from "react-native";
import { layout } from "@/components/ui/Panel";
import { SpotContext } from "@/components/ui/tap/Spotlight";
import { StoreProvider } from "@/state/StoreProvider";
import { makeSandbox } from "@/state/sandbox";
import { recordCard } from "@/state/table/cardThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { ROWS } from "@/storage/schema";
import { goBack } from "../common/goBack";
import type { TableLinks } from "../table/sheets/TableSheet";
import { Table } from "../table/Table";
import { Coach } from "./Coach";
import { LESSONS } from "./script";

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
  const [store] = useState(makeSandbox);
  const [index, setIndex] = useState(0);
  const lesson = LESSONS[index];
  if (!lesson) return null;

  function advance() {
    const next = LESSONS[index + 1];
    if (!next) return goBack();
    for (const row of ROWS)
      for (const rank of next.deal?.[row] ?? [])
        store.dispatch(recordCard(OPEN_ROUND, row, rank));
    setIndex(index + 1);
  }

  return (
    <View style={layout.fill}>
      <StoreProvider store={store}>
        <SpotContext
          value={{
            target: lesson.tap ?? lesson.show,
            live: !!lesson.tap,
            onHit: advance,
            onLeave: goBack,
          }}
        >
          <Table links={LINKS} sample />
        </SpotContext>
      </StoreProvider>
      <Coach lesson={lesson} index={index} onNext={advance} onExit={goBack} />
    </View>
  );
}
