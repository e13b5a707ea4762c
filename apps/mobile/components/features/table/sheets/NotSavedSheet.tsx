import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useAppSelector } from "@/state/hooks";
import { NotSavedDetails } from "../../trouble/SavingNotes";

/** Closes by itself once everything is saved. */
export function NotSavedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const savingFails = useAppSelector((state) => state.status.savingFails);

  useEffect(() => {
    if (!savingFails) onClose();
  }, [savingFails, onClose]);

  return (
    <Sheet title={t("storage.notSaved")} onClose={onClose}>
      <NotSavedDetails />
    </Sheet>
  );
}
