import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui/Toasts";
import { useAppSelector } from "@/state/hooks";

/** The Table has no room for the note that entries were given up. */
export function LossToast() {
  const { t } = useTranslation();
  const loss = useAppSelector((state) => state.status.loss);
  const atTable = usePathname() === "/table";
  useEffect(() => {
    if (loss && atTable) toast(t("storage.lost"));
  }, [loss, atTable, t]);
  return null;
}
