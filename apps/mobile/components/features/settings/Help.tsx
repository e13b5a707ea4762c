import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Scroller } from "@/components/layout/Page";
import { Panel } from "@/components/ui/Panel";
import { Tile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { Screen } from "../common/Screen";

const TOPICS = [
  "recording",
  "mending",
  "finishing",
  "strategy",
  "bust",
  "credits",
  "records",
  "support",
] as const;

export function Help() {
  const { t } = useTranslation();
  const sections = [
    ...TOPICS.map((topic) => ({
      title: t(`help.${topic}.title`),
      body: t(`help.${topic}.body`),
    })),
    { title: t("help.disclaimer"), body: t("notice") },
  ];
  return (
    <Screen title={t("help.title")}>
      <Scroller>
        <Tile
          testID="help-tutorial"
          icon="play"
          tone="green"
          title={t("tutorial.title")}
          onPress={() => router.navigate("/tutorial")}
        />
        {sections.map(({ title, body }) => (
          <Panel key={title}>
            <Txt role="heading" aria-level={2} variant="strong">
              {title}
            </Txt>
            <Txt ink="muted">{body}</Txt>
          </Panel>
        ))}
      </Scroller>
    </Screen>
  );
}
