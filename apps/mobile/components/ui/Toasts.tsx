import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { PAGE_WIDTH, RADIUS, SPACE, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useTints } from "./Panel";
import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 3000;
const INSTANT = { type: "timing", duration: 0 } as const;

export function toast(text: string, tone: "red" | "neutral" = "red") {
  Toast.show({ type: tone, text1: text });
}

function Bubble({
  text,
  tone,
}: {
  text: string | undefined;
  tone: "red" | "neutral";
}) {
  useAnnouncement(text);
  return (
    <View role="alert" style={[useStyles().bubble, useTints()[tone]]}>
      <Txt testID="toast" variant="smallStrong" ink={tone} centered>
        {text}
      </Txt>
    </View>
  );
}

const CONFIG: ToastConfig = {
  red: ({ text1, isVisible }) =>
    isVisible && <Bubble text={text1} tone="red" />,
  neutral: ({ text1, isVisible }) =>
    isVisible && <Bubble text={text1} tone="neutral" />,
  // What the library draws before the first toast.
  success: () => null,
};

/** A toast lies over the top bar only, so it never covers a key, and taps pass through it. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      topOffset={top + 2}
      visibilityTime={SHOWN_MS}
      swipeable={false}
      animationConfig={INSTANT}
    />
  );
}

const useStyles = themed(() => ({
  bubble: {
    width: "96%",
    maxWidth: PAGE_WIDTH,
    minHeight: TARGET - 4,
    paddingHorizontal: SPACE.s,
    justifyContent: "center",
    borderRadius: RADIUS.panel,
    pointerEvents: "none",
  },
}));
