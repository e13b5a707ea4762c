import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, RADIUS, SPACE } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useCrowded } from "@/theme/useTextScale";
import { IconButton } from "../IconButton";
import { Line, layout } from "../Panel";
import { Txt } from "../Txt";
import { useSpot } from "../tap/Spotlight";
import { notePress, useStrayTapGuard } from "../tap/StrayTapGuard";
import { SlideUp } from "./SlideUp";
import { useModal } from "./useModal";

const CLOSING_DRAG_PX = 120;

function useDragToClose(onClose: () => void) {
  const [drag, setDrag] = useState<{ from: number; by: number } | null>(null);
  return {
    offset: drag?.by ?? 0,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }: GestureResponderEvent) =>
        setDrag({ from: nativeEvent.pageY, by: 0 }),
      onResponderMove: ({ nativeEvent }: GestureResponderEvent) =>
        drag &&
        setDrag({ ...drag, by: Math.max(0, nativeEvent.pageY - drag.from) }),
      onResponderRelease: () =>
        drag && drag.by > CLOSING_DRAG_PX ? onClose() : setDrag(null),
      onResponderTerminate: () => setDrag(null),
    },
  };
}

/**
 * Goes in a Page's `sheet`. It is drawn in the page rather than in a modal
 * window, so that it takes taps at once and an ad or a lesson can lie over it.
 */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { act: dismiss } = useSpot("closeSheet", onClose);
  const overlay = useModal(dismiss, useIsFocused());
  const { offset, handlers } = useDragToClose(dismiss);
  // Large text would leave a pinned footer no room above it.
  const pinned = !useCrowded();
  useStrayTapGuard();

  return (
    <View
      ref={overlay}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={dismiss}
      style={styles.overlay}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={(event) => {
          notePress(event);
          dismiss();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SlideUp
          style={[
            styles.sheet,
            { paddingBottom: Math.max(bottom, 12), top: offset },
          ]}
        >
          <Line style={styles.head}>
            <View {...handlers} style={styles.grip}>
              <View style={styles.handle} />
              <Txt role="heading" aria-level={2} variant="heading">
                {title}
              </Txt>
            </View>
            <IconButton
              testID="back"
              anchor="closeSheet"
              icon="x"
              label={t("common.close")}
              onPress={onClose}
            />
          </Line>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            {children}
            {!pinned && footer}
          </ScrollView>
          {pinned && footer && (
            <View style={[layout.stack, styles.footer]}>{footer}</View>
          )}
        </SlideUp>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed((skin) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: skin.scrim,
    outlineWidth: 0,
    overflow: "hidden",
  },
  frame: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  sheet: {
    width: "100%",
    maxWidth: PAGE_WIDTH,
    maxHeight: "92%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: skin.panel,
  },
  head: {
    paddingStart: SPACE.m,
    paddingEnd: SPACE.xs,
    paddingTop: SPACE.xs,
    gap: 0,
  },
  grip: {
    flex: 1,
    minHeight: 52,
    justifyContent: "center",
    paddingTop: SPACE.xs,
  },
  handle: {
    position: "absolute",
    top: 2,
    start: "50%",
    marginStart: -4,
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: skin.outline,
  },
  scroller: { flexGrow: 0 },
  body: { paddingHorizontal: SPACE.m, gap: SPACE.s },
  footer: { paddingHorizontal: SPACE.m, paddingTop: 12 },
}));
