import type { ParseKeys } from "i18next";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { whenOnline } from "@/services/connectivity";

/** Null takes the last message away. */
export type ShowFailure = (message: ParseKeys | null) => void;

/** Words for a screen's latest failure. "Unavailable offline" goes by itself when the network returns. */
export function useFailure(): [string | null, ShowFailure] {
  const { t } = useTranslation();
  const [message, show] = useState<ParseKeys | null>(null);

  useEffect(() => {
    if (message === "common.offline") return whenOnline(() => show(null));
  }, [message]);

  return [message && t(message), show];
}
