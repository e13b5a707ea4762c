import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { removeRound } from "@/state/table/resultThunks";
import { useAttempt, useRound } from "../roundContext";

export function RemoveRoundSheet({
  onRemoved,
  onClose,
}: {
  onRemoved: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { id, number } = useRound(({ round }) => round);
  // An ended session has no Table, so its Undo is offered where the round was.
  const active = useRound(({ session }) => session.status === "active");
  return (
    <Sheet
      title={t("editor.removeTitle", { number })}
      onClose={onClose}
      footer={
        <Button
          testID="confirm"
          look="danger"
          icon="trash-2"
          label={t("editor.remove")}
          onPress={() => attempt(removeRound(id)) && active && onRemoved()}
        />
      }
    >
      <Txt>{t("editor.removeBody")}</Txt>
    </Sheet>
  );
}
