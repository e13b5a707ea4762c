import Feather from "@expo/vector-icons/Feather";
import { LeagueSpartan_400Regular } from "@expo-google-fonts/league-spartan/400Regular";
import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { loadAsync } from "expo-font";
import { FONTS } from "@/theme/tokens";

let loading: Promise<void> | undefined;

/** Never rejects: the system's font stands in for one that doesn't load. */
export function loadFonts() {
  loading ??= loadAsync({
    [FONTS.regular]: LeagueSpartan_400Regular,
    [FONTS.bold]: LeagueSpartan_700Bold,
    ...Feather.font,
  }).catch(console.warn);
  return loading;
}
