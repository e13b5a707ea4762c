import { unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/Panel";
import { everyRuleMarked } from "@/state/draft/confirmations";
import { useCrowded } from "@/theme/useTextScale";
import type { RulesProps } from "./RuleChoice";

/** Confirm all, beside the way onward. The next step is the lit one, and neither moves. */
export function ConfirmBar({
  rules,
  onChange,
  onward,
}: RulesProps & {
  onward: { testID: string; label: string; onPress: () => void };
}) {
  const { t } = useTranslation();
  const crowded = useCrowded();
  const complete = unconfirmedIn(rules).length === 0;
  return (
    <View style={[layout.stack, !crowded && styles.sideBySide]}>
      <Button
        testID="confirm-all"
        look={complete ? "good" : "main"}
        label={t(complete ? "rules.allConfirmed" : "rules.confirmAll")}
        onPress={() => onChange({ confirmed: everyRuleMarked(true) })}
        style={!crowded && layout.fill}
      />
      <Button
        {...onward}
        look={complete ? "main" : "soft"}
        style={!crowded && layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row" } });
