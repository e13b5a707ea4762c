import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Dock } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Txt } from "@/components/ui/Txt";
import { useSkin } from "@/theme/useSkin";

export type Query = {
  isError: boolean;
  isFetching: boolean;
  refetch(): unknown;
};

/** Stands in for records that are on their way, couldn't be read, or don't exist. */
export function QueryStatus({
  query,
  empty,
}: {
  query: Query;
  empty?: string;
}) {
  const { t } = useTranslation();
  const { muted } = useSkin();
  if (query.isError)
    return (
      <Dock>
        <Note tone="red" text={t("common.readFailed")} />
        <Button label={t("common.retry")} onPress={() => query.refetch()} />
      </Dock>
    );
  return (
    <Dock>
      {query.isFetching ? (
        <ActivityIndicator aria-label={t("common.loading")} color={muted} />
      ) : (
        <Txt ink="muted" centered>
          {empty ?? t("common.notFound")}
        </Txt>
      )}
    </Dock>
  );
}
