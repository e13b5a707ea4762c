import "react-native-get-random-values";
import "intl-pluralrules";
import "expo-router/entry";
import { keepOffline } from "./services/install";
import { openDatabase } from "./storage/openDatabase";

// Opens alongside the first render. The launch takes it from there, and reports any failure.
openDatabase().catch(() => {});
keepOffline();
