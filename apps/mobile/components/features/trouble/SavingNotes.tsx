import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Dock } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Txt } from "@/components/ui/Txt";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { lossChanged } from "@/state/statusSlice";
import type { Failure } from "@/storage/failures";
import { host } from "@/storage/host";
import { ErrorDetail } from "./ErrorDetail";
import { RelaunchContext } from "./relaunch";

const needsRelaunch = ({ kind }: Failure) =>
  kind !== "full" && host.relaunchMendsSaving;

const adviceOn = (failure: Failure) =>
  needsRelaunch(failure) ? "storage.stoppedBody" : "storage.notSavedBody";

function RelaunchButton() {
  const { t } = useTranslation();
  const relaunch = useContext(RelaunchContext);
  return (
    <Button
      testID="relaunch"
      icon="refresh-cw"
      label={t("storage.relaunch")}
      onPress={() => relaunch()}
    />
  );
}

/** Why nothing is being saved and what to do about it, for a sheet. */
export function NotSavedDetails() {
  const { t } = useTranslation();
  const failure = useAppSelector((state) => state.status.savingFailure);
  if (!failure) return null;
  return (
    <>
      <Txt>{t(adviceOn(failure))}</Txt>
      {needsRelaunch(failure) && <RelaunchButton />}
      <ErrorDetail text={failure.detail} />
    </>
  );
}

/** For the top of a screen: that nothing is being saved, or that entries were given up. */
export function NotSavedNote() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector((state) => state.status.savingFailure);
  const loss = useAppSelector((state) => state.status.loss);
  if (failure)
    return (
      <Dock>
        <Note
          testID="not-saved"
          tone="red"
          text={`${t("storage.notSaved")} · ${t(adviceOn(failure))}`}
        />
        {needsRelaunch(failure) && <RelaunchButton />}
      </Dock>
    );
  if (!loss) return null;
  return (
    <Dock>
      <Note testID="entries-lost" text={t("storage.lostBody")} />
      <ErrorDetail text={loss} />
      <Button
        testID="dismiss-loss"
        label={t("common.close")}
        onPress={() => dispatch(lossChanged(null))}
      />
    </Dock>
  );
}
