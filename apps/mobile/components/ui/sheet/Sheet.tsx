import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, RADIUS, SPACE, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { useCrowded } from "@/theme/useTextScale";
import { IconButton } from "../IconButton";
import { layout } from "../Panel";
import { Txt } from "../Txt";
import { useSpot } from "../tap/Spotlight";
import { strayTaps } from "../tap/strayTaps";
import { Touch } from "../tap/Touch";
import { Dialog } from "./Dialog";
import { Drawer } from "./Drawer";
import { SheetBody } from "./SheetBody";
import { useSpareHistoryEntry } from "./systemBack";

/**
 * Goes in a Page's `sheet`. It is drawn in the page rather than in a modal
 * window, so that it takes taps at once and an ad or a lesson can lie over it.
 */
export function Sheet({
  title,
  edited,
  onClose,
  footer,
  children,
}: {
  title: string;
  /** It holds unsaved changes, so a tap above it only puts the keyboard away. */
  edited?: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { act: dismiss } = useSpot("closeSheet", onClose);
  const inFront = useIsFocused();
  // Large text would leave a pinned footer no room above it.
  const pinned = !useCrowded();
  useSpareHistoryEntry(inFront);

  return (
    <Dialog label={title} inFront={inFront} onDismiss={dismiss}>
      <View style={styles.scrim}>
        <Touch
          aria-hidden
          role="none"
          tabIndex={-1}
          anchor={edited ? undefined : "closeSheet"}
          onPress={edited ? Keyboard.dismiss : onClose}
          style={layout.fill}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Drawer
          onDraggedAway={() => {
            strayTaps.asked();
            dismiss();
          }}
          style={[styles.sheet, { paddingBottom: Math.max(bottom, 12) }]}
          grip={
            <View style={styles.head}>
              <View style={styles.handle} />
              <Txt
                role="heading"
                aria-level={2}
                variant="heading"
                style={styles.title}
              >
                {title}
              </Txt>
            </View>
          }
        >
          <View style={styles.close}>
            <IconButton
              testID="back"
              anchor="closeSheet"
              icon="x"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          <SheetBody>
            {children}
            {!pinned && footer}
          </SheetBody>
          {pinned && footer && (
            <View style={[layout.stack, styles.footer]}>{footer}</View>
          )}
        </Drawer>
      </KeyboardAvoidingView>
    </Dialog>
  );
}

const useStyles = themed((skin) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: skin.scrim },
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
    minHeight: 56,
    justifyContent: "center",
    paddingTop: SPACE.s,
  },
  title: { paddingStart: SPACE.m, paddingEnd: TARGET + SPACE.xs },
  handle: {
    position: "absolute",
    top: 6,
    alignSelf: "center",
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: skin.outline,
  },
  close: { position: "absolute", top: SPACE.s, end: SPACE.xs },
  footer: { paddingHorizontal: SPACE.m, paddingTop: 12 },
}));
