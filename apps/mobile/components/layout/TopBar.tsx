import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE, TARGET } from "@/theme/tokens";
import { IconButton } from "../ui/IconButton";

export function TopBar({
  onBack,
  children,
}: {
  onBack: (() => void) | null;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack ? (
        <IconButton
          testID="back"
          anchor="back"
          icon="chevron-left"
          label={t("common.back")}
          onPress={onBack}
        />
      ) : (
        <View style={styles.gap} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: SPACE.s,
  },
  gap: { width: TARGET },
});
