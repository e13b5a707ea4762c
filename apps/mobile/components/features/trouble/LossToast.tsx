import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui/Toasts";
import { useAppSelector } from "@/state/hooks";

/** The Table has no room for the note that entries were given up. */
export function LossToast() {
  const { t } = useTranslation();
  const loss = useAppSelector((state) => state.status.loss);
  useEffect(() => {
    if (loss) toast(t("storage.lost"));
  }, [loss, t]);
  return null;
}
