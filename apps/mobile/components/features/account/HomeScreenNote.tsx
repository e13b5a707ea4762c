import { useTranslation } from "react-i18next";
import { Line, layout, Panel } from "@/components/ui/Panel";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { needsHomeScreen } from "@/services/install";

/** Shown only in an iPhone's or iPad's browser, whose records don't last and don't move to the installed app. */
export function HomeScreenNote() {
  const { t } = useTranslation();
  if (!needsHomeScreen()) return null;
  return (
    <Panel testID="add-to-home-screen">
      <Line>
        <IconTile icon="share" tone="gold" />
        <Txt role="heading" aria-level={2} variant="strong" style={layout.fill}>
          {t("homeScreen.title")}
        </Txt>
      </Line>
      <Txt variant="small">{t("homeScreen.steps")}</Txt>
      <Txt variant="small" ink="muted">
        {t("homeScreen.why")}
      </Txt>
    </Panel>
  );
}
