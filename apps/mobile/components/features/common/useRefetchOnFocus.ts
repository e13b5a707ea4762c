import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** Play never invalidates a query, which keeps reads off a tap's path. A screen reads again when it comes back into view. */
export function useRefetchOnFocus({ refetch }: { refetch(): unknown }) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => refetch()),
    [navigation, refetch],
  );
}
