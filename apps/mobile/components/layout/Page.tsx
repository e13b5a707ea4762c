import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, SPACE } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { layout } from "../ui/Panel";

/** A screen's frame: clear of the system bars, a phone's width at most, with room for a sheet on top. */
export function Page({
  sheet,
  children,
}: {
  sheet?: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View
        role="main"
        aria-hidden={!!sheet}
        style={[
          styles.column,
          {
            paddingTop: top,
            paddingBottom: bottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}

/** Content that scrolls, over actions that stay docked above the keyboard. */
export function Scroller({
  dock,
  children,
}: {
  dock?: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {dock && <Dock>{dock}</Dock>}
    </KeyboardAvoidingView>
  );
}

export function Dock({ children }: { children: ReactNode }) {
  return <View style={useStyles().dock}>{children}</View>;
}

const useStyles = themed((skin) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: skin.page },
  column: { flex: 1, width: "100%", maxWidth: PAGE_WIDTH },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    gap: 12,
  },
  dock: {
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
    paddingBottom: 12,
    gap: SPACE.s,
  },
}));
