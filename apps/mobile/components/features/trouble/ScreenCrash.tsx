import { type ErrorBoundaryProps, router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useAppSelector } from "@/state/hooks";
import { selectActiveSession } from "@/state/session/selectors";
import { TroublePage } from "./TroublePage";

export function Crash({
  error,
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <TroublePage
      testID="crash"
      title={t("trouble.crashTitle")}
      body={t("trouble.crashBody")}
      detail={String(error)}
    >
      {children}
      <Button testID="retry" label={t("common.retry")} onPress={retry} />
    </TroublePage>
  );
}

/** When Home itself can't be drawn, the records must still be within reach. */
function WaysPastHome() {
  const { t } = useTranslation();
  const playing = useAppSelector((state) => !!selectActiveSession(state));
  return (
    <>
      <Button
        testID="crash-play"
        look="main"
        label={t(playing ? "home.resume" : "home.newSession")}
        onPress={() => router.navigate(playing ? "/table" : "/new-session")}
      />
      <Button
        label={t("history.title")}
        onPress={() => router.navigate("/history")}
      />
    </>
  );
}

/** Stands in for a screen that threw while it was drawn. The store and the other screens carry on. */
export function ScreenCrash(props: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const isHome = usePathname() === "/";
  return (
    <Crash {...props}>
      {isHome ? (
        <WaysPastHome />
      ) : (
        <Button
          testID="go-home"
          look="main"
          label={t("trouble.home")}
          onPress={() => router.dismissTo("/")}
        />
      )}
    </Crash>
  );
}
