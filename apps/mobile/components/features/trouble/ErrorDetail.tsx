import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Panel } from "@/components/ui/Panel";
import { Label, Txt } from "@/components/ui/Txt";
import { useLeftToRight } from "../common/useLeftToRight";

/** The underlying error, as text that can be selected and copied. */
export function ErrorDetail({ text }: { text: string | undefined }) {
  const { t } = useTranslation();
  const leftToRight = useLeftToRight();
  if (!text) return null;
  return (
    <Panel style={styles.panel}>
      <Label>{t("trouble.detail")}</Label>
      <Txt testID="error-detail" selectable variant="small" ink="muted">
        {leftToRight(text)}
      </Txt>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { alignSelf: "stretch" } });
