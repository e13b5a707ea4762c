import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "@/components/layout/Page";
import { TopBar } from "@/components/layout/TopBar";
import { layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/theme/tokens";
import { NotSavedNote } from "../trouble/SavingNotes";
import { goBack } from "./goBack";

/** A titled page with a way back. */
export function Screen({
  title,
  trailing,
  sheet,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  sheet?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Page sheet={sheet}>
      <TopBar onBack={sheet ? null : goBack}>
        <Txt
          role="heading"
          aria-level={1}
          variant="heading"
          numberOfLines={2}
          style={[layout.fill, styles.title]}
        >
          {title}
        </Txt>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </TopBar>
      <NotSavedNote />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: SPACE.xs },
  trailing: { flexShrink: 1, marginEnd: SPACE.s },
});
