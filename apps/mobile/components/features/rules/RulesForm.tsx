import { RULE_KEYS, unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Scroller } from "@/components/layout/Page";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { goBack } from "../common/goBack";
import { Screen } from "../common/Screen";
import { ConfirmBar } from "./ConfirmBar";
import { RuleChoice, type RulesProps } from "./RuleChoice";

export function RulesForm(props: RulesProps) {
  const { t } = useTranslation();
  const count = unconfirmedIn(props.rules).length;
  return (
    <Screen
      title={t("rules.title")}
      trailing={
        count > 0 && (
          <Tag
            testID="rules-left"
            tone="gold"
            label={t("rules.left", { count })}
          />
        )
      }
    >
      <Scroller
        dock={
          <ConfirmBar
            {...props}
            onward={{
              testID: "rules-done",
              label: t("rules.done"),
              onPress: goBack,
            }}
          />
        }
      >
        <View>
          {RULE_KEYS.map((rule) => (
            <RuleChoice key={rule} rule={rule} {...props} />
          ))}
        </View>
        <Txt testID="rules-assumed" variant="fine" ink="muted">
          {t("rules.assumed")}
        </Txt>
      </Scroller>
    </Screen>
  );
}
