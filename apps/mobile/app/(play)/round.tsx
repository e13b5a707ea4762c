import { useLocalSearchParams } from "expo-router";
import { FinishedRound } from "@/components/features/table/editor/FinishedRound";

export default function RoundRoute() {
  const { id, resolve } = useLocalSearchParams();
  return <FinishedRound id={String(id)} resolving={!!resolve} />;
}
