import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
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

const SUPPORT_SITES = {
  "Gambling Therapy": "https://gamblingtherapy.org",
  "Gamblers Anonymous": "https://gamblersanonymous.org",
};

function SupportLinks() {
  return Object.entries(SUPPORT_SITES).map(([name, address]) => (
    <Button
      key={name}
      role="link"
      icon="external-link"
      label={name}
      // On a phone without a browser, the addresses in the text remain.
      onPress={() => Linking.openURL(address).catch(() => {})}
    />
  ));
}

export function Help() {
  const { t } = useTranslation();
  const sections = [
    ...TOPICS.map((topic) => ({
      topic,
      title: t(`help.${topic}.title`),
      body: t(`help.${topic}.body`),
    })),
    { topic: "disclaimer", title: t("help.disclaimer"), body: t("notice") },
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
        {sections.map(({ topic, title, body }) => (
          <Panel key={topic}>
            <Txt role="heading" aria-level={2} variant="strong">
              {title}
            </Txt>
            <Txt ink="muted">{body}</Txt>
            {topic === "support" && <SupportLinks />}
          </Panel>
        ))}
      </Scroller>
    </Screen>
  );
}
