import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dock, Page } from "@/components/layout/Page";
import { TopBar } from "@/components/layout/TopBar";
import { Note } from "@/components/ui/Note";
import { layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { useAppSelector } from "@/state/hooks";
import { SPACE } from "@/theme/tokens";
import { goBack } from "./goBack";

export function NotSavedNote() {
  const { t } = useTranslation();
  if (!useAppSelector((state) => state.status.savingFails)) return null;
  return (
    <Dock>
      <Note
        testID="not-saved"
        tone="red"
        text={`${t("storage.notSaved")} · ${t("storage.notSavedBody")}`}
      />
    </Dock>
  );
}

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
