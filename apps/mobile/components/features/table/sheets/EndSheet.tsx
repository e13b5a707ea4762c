import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { useRound } from "../roundContext";

export function EndSheet({
  onFinishFirst,
  onEnd,
  onClose,
}: {
  onFinishFirst: () => void;
  onEnd: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dealt = useRound(({ cards }) => cards.length > 0);
  return (
    <Sheet
      title={t("end.title")}
      onClose={onClose}
      footer={
        <>
          {dealt && (
            <Button
              testID="finish-first"
              label={t("end.finishFirst")}
              onPress={onFinishFirst}
            />
          )}
          <Button
            testID="confirm"
            look="main"
            label={t(dealt ? "end.unresolvedAndEnd" : "table.end")}
            onPress={onEnd}
          />
        </>
      }
    >
      <Txt>{t(dealt ? "end.withCards" : "end.body")}</Txt>
    </Sheet>
  );
}
