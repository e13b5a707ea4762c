import "react-native-get-random-values";
import "intl-pluralrules";
import "expo-router/entry";
import { loadFonts } from "./fonts";
import { launchEarly } from "./launch";

launchEarly();
loadFonts();
