import type { Money, Rank } from "@blackjack/rules";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Line, layout } from "@/components/ui/Panel";
import { Label, Txt } from "@/components/ui/Txt";
import { Touch, type TouchProps } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { TARGET } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { CardFaces } from "../../../common/CardFaces";
import { toneOfChange } from "../../../common/tones";
import { bestTotalText } from "../../totalText";

export function HandSummary({
  name,
  cards,
}: {
  name: string;
  cards: readonly Rank[];
}) {
  return (
    <Line style={layout.fill}>
      <View style={styles.name}>
        <Label>{name}</Label>
        <Txt variant="strong" figure>
          {bestTotalText(cards)}
        </Txt>
      </View>
      <CardFaces ranks={cards} large />
    </Line>
  );
}

export function Amount({
  amount,
  testID,
}: {
  amount: Money | null;
  testID: string;
}) {
  const formats = useFormats();
  return (
    <View style={styles.amount}>
      <Txt
        testID={testID}
        variant="heading"
        ink={amount === null ? "muted" : toneOfChange(amount)}
        figure
      >
        {amount === null ? "–" : formats.change(amount)}
      </Txt>
    </View>
  );
}

export function Checkbox({
  label,
  checked,
  ...rest
}: TouchProps & { label: string; checked: boolean }) {
  const { tones, muted } = useSkin();
  return (
    <Touch
      {...rest}
      role="checkbox"
      aria-checked={checked}
      style={styles.control}
    >
      <Icon
        name={checked ? "check-square" : "square"}
        color={checked ? tones.gold.ink : muted}
      />
      <Txt variant="small" ink={checked ? "gold" : "muted"}>
        {label}
      </Txt>
    </Touch>
  );
}

export function AddLink({ label, ...rest }: TouchProps & { label: string }) {
  const { tones } = useSkin();
  return (
    <Touch {...rest} style={styles.control}>
      <Icon name="plus" color={tones.purple.ink} />
      <Txt variant="small" ink="purple" style={layout.fill}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 56 },
  amount: { minWidth: 48, marginStart: "auto", alignItems: "flex-end" },
  control: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
});
