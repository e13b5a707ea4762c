import { Stack } from "expo-router";
import { NO_HEADER } from "@/components/features/launch/Routes";

export const unstable_settings = { anchor: "sign-in" };

export default function EntryLayout() {
  return <Stack screenOptions={NO_HEADER} />;
}
