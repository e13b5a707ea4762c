import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Tile } from "@/components/ui/Tile";
import { Label, Txt } from "@/components/ui/Txt";
import { useLanguage } from "@/i18n/LanguageProvider";
import { LANGUAGES } from "@/i18n/languages";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectProfile } from "@/state/profile/selectors";
import { deleteAccount, signOut } from "@/state/profile/thunks";
import { Screen } from "../common/Screen";
import { useLeftToRight } from "../common/useLeftToRight";
import { usePlanStatus } from "../paywall/usePlanStatus";
import { OtherRecords } from "./OtherRecords";

function DeleteSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { choose } = useLanguage();
  const leftToRight = useLeftToRight();

  function confirm() {
    dispatch(deleteAccount());
    choose("system");
  }

  return (
    <Sheet
      title={t("settings.deleteTitle")}
      onClose={onClose}
      footer={
        <>
          <Button
            testID="confirm"
            look="danger"
            label={t("settings.delete")}
            onPress={confirm}
          />
          <Button label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Txt>{t("settings.deleteBody", { email: leftToRight(email) })}</Txt>
    </Sheet>
  );
}

export function Settings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { choice, code } = useLanguage();
  const leftToRight = useLeftToRight();
  const plan = usePlanStatus();
  const profile = useAppSelector(selectProfile);
  const [deleting, setDeleting] = useState(false);
  if (!profile) return null;
  const { email } = profile;

  return (
    <Screen
      title={t("settings.title")}
      sheet={
        deleting &&
        email && (
          <DeleteSheet email={email} onClose={() => setDeleting(false)} />
        )
      }
    >
      <Scroller>
        <Tile
          testID="open-language"
          icon="globe"
          tone="blue"
          title={t("settings.language")}
          detail={
            choice === "system" ? t("settings.system") : LANGUAGES[code].name
          }
          onPress={() => router.navigate("/language")}
        />
        <Tile
          testID="open-paywall"
          icon="star"
          title={t("settings.plan")}
          detail={`${plan.title} · ${plan.detail}`}
          onPress={() => router.navigate("/paywall")}
        />
        <Tile
          testID="open-help"
          icon="help-circle"
          tone="gold"
          title={t("help.title")}
          onPress={() => router.navigate("/help")}
        />
        <Label>{t("settings.account")}</Label>
        <Panel>
          <Txt variant="strong">{t(`settings.kind.${profile.kind}`)}</Txt>
          {email ? (
            <Txt testID="account-email">{leftToRight(email)}</Txt>
          ) : null}
          <Txt variant="small" ink="muted">
            {t("settings.signOutNote")}
          </Txt>
          <Button
            testID="sign-out"
            icon="log-out"
            label={t("settings.signOut")}
            onPress={() => dispatch(signOut())}
          />
          {email ? (
            <Button
              testID="delete-account"
              look="danger"
              icon="trash-2"
              label={t("settings.delete")}
              onPress={() => setDeleting(true)}
            />
          ) : null}
        </Panel>
        <OtherRecords />
        <Label>{t("help.disclaimer")}</Label>
        <Txt variant="small" ink="muted">
          {t("notice")}
        </Txt>
      </Scroller>
    </Screen>
  );
}
