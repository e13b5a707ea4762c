import { useLocalSearchParams } from "expo-router";
import { SessionDetail } from "@/components/features/history/SessionDetail";

export default function SessionRoute() {
  const { id } = useLocalSearchParams();
  return <SessionDetail id={String(id)} />;
}
