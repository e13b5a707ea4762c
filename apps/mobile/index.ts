import "react-native-get-random-values";
import "intl-pluralrules";
import "expo-router/entry";
import { keepOffline } from "./services/install";

keepOffline();
