import { useEffect, useRef } from "react";
import { BackHandler, type View } from "react-native";

/** Has the system's Back close the overlay that takes the returned ref, while its screen is in front. */
export function useModal(onClose: () => void, inFront = true) {
  useEffect(() => {
    if (!inFront) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose, inFront]);
  return useRef<View>(null);
}
