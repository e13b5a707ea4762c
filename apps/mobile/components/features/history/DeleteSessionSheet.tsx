import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { ownDirection } from "@/lib/textDirection";
import { useAppDispatch } from "@/state/hooks";
import { deleteSession } from "@/state/session/editThunks";
import type { Session } from "@/storage/schema";
import { goBack } from "../common/goBack";

export function DeleteSessionSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [stage, setStage] = useState<"asking" | "deleting" | "failed">(
    "asking",
  );

  function leave() {
    if (!navigation.isFocused()) return;
    if (navigation.getState()?.routes.at(-2)?.name === "table")
      router.dismissTo("/");
    else goBack();
  }

  function confirm() {
    setStage("deleting");
    dispatch(deleteSession(session)).then(leave, () => setStage("failed"));
  }

  return (
    <Sheet
      title={t("history.deleteTitle")}
      onClose={onClose}
      footer={
        <>
          <FormError
            text={stage === "failed" ? t("common.readFailed") : null}
          />
          <Button
            testID="confirm"
            look="danger"
            label={t("history.delete")}
            busy={stage === "deleting"}
            disabled={stage === "deleting"}
            onPress={confirm}
          />
          <Button
            testID="keep-session"
            label={t("common.cancel")}
            onPress={onClose}
          />
        </>
      }
    >
      <Txt testID="delete-warning">
        {t("history.deleteBody", {
          name: ownDirection(session.name),
          count: session.roundCount,
        })}
      </Txt>
      {session.status === "active" && (
        <Txt ink="gold">{t("history.deleteActive")}</Txt>
      )}
    </Sheet>
  );
}
