import {
  canInsure,
  cardsIn,
  type Insurance,
  toggleInsurance,
} from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "@/components/ui/Field";
import { Line, layout } from "@/components/ui/Panel";
import { Segments } from "@/components/ui/Segments";
import { AddLink, Amount, Checkbox } from "./parts";
import type { ResultForm } from "./useResultForm";

export function InsuranceLine({
  form: { deal, change, settlement, isValid },
}: {
  form: ResultForm;
}) {
  const { t } = useTranslation();
  if (!canInsure(deal)) return null;
  const insured = deal.insurance !== "none";
  const options = (["won", "lost"] as const).map((value) => ({
    value,
    label: t(`finish.insurance.${value}`),
    testID: `insurance-${value}`,
  }));
  return (
    <View>
      <Line>
        <Checkbox
          testID="insured"
          label={t("table.insured")}
          checked={insured}
          onPress={() => change(toggleInsurance(deal))}
        />
        {insured && (
          <Amount
            testID="amount-insurance"
            amount={isValid ? settlement.insurance : null}
          />
        )}
      </Line>
      {insured && cardsIn(deal, "dealer").length < 2 && (
        <Segments<Insurance>
          label={t("panel.ask.insurance")}
          options={options}
          value={deal.insurance}
          onChange={(insurance) => change({ ...deal, insurance })}
        />
      )}
    </View>
  );
}

export function ExtraLine({ form }: { form: ResultForm }) {
  const { t } = useTranslation();
  const label = t("finish.extra");
  if (form.extraSign === 0)
    return (
      <AddLink
        testID="add-extra"
        label={label}
        onPress={() => form.setExtraSign(-1)}
      />
    );
  const options = [
    { value: 1, label: t("finish.gained"), testID: "extra-gain" },
    { value: -1, label: t("finish.lost"), testID: "extra-loss" },
  ];
  return (
    <>
      <Line>
        <View style={layout.fill}>
          <Segments
            label={label}
            options={options}
            value={form.extraSign}
            onChange={form.setExtraSign}
          />
        </View>
        <Amount
          testID="amount-extra"
          amount={form.isValid ? form.deal.extra : null}
        />
      </Line>
      <Field
        {...form.fieldProps("extra")}
        testID="field-extra"
        label={label}
        autoFocus={form.round.extra === 0}
      />
    </>
  );
}
