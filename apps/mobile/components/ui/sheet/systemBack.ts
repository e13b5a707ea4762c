import { BackHandler } from "react-native";

/** Has the system's Back call this and leave the screen alone, until the returned function is called. */
export function takeBack(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}

/** Only a browser needs somewhere for Back to go. */
export function useSpareHistoryEntry(_inFront: boolean) {}
