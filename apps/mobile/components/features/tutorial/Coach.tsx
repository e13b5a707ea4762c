import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Line } from "@/components/ui/Panel";
import { Label, Txt } from "@/components/ui/Txt";
import { PAGE_WIDTH, RADIUS, SPACE, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { LESSONS, type Lesson } from "./script";

/** The card lies over the dealer's keys or over the last row, whichever the step doesn't use. */
function placeOf({ tap = "" }: Lesson): "top" | "dealerKeys" | "bottom" {
  if (tap.startsWith("result-")) return "top";
  return tap === "finish-round" || tap.startsWith("key-others")
    ? "dealerKeys"
    : "bottom";
}

const BELOW_DEALER_CARDS = 92;

export function Coach({
  lesson,
  index,
  onNext,
  onExit,
}: {
  lesson: Lesson;
  index: number;
  onNext: () => void;
  onExit: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const position = {
    top: { top: top + SPACE.xs },
    dealerKeys: { top: top + BELOW_DEALER_CARDS },
    bottom: { bottom: bottom + SPACE.xs },
  }[placeOf(lesson)];
  const last = index === LESSONS.length - 1;
  return (
    <View style={[styles.frame, position]}>
      <Line role="region" aria-label={t("tutorial.title")} style={styles.card}>
        <View aria-live="polite" style={styles.words}>
          <Label ink="purple">
            {t("tutorial.progress", { step: index + 1, total: LESSONS.length })}
          </Label>
          <Txt testID="tutorial-step" style={styles.text}>
            {t(`tutorial.step.${lesson.text}`)}
          </Txt>
        </View>
        <View style={styles.actions}>
          {/* Exit keeps the top corner, clear of a double tap on Next. */}
          <IconButton
            testID="tutorial-exit"
            icon="x"
            label={t("tutorial.exit")}
            onPress={onExit}
          />
          {!lesson.tap && (
            <Button
              testID="tutorial-next"
              look="main"
              label={t(last ? "tutorial.done" : "tutorial.next")}
              onPress={onNext}
              style={styles.button}
            />
          )}
        </View>
      </Line>
    </View>
  );
}

const useStyles = themed((skin) => ({
  frame: {
    position: "absolute",
    start: 0,
    end: 0,
    paddingHorizontal: SPACE.xs,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: PAGE_WIDTH - SPACE.s,
    minHeight: 96,
    borderRadius: RADIUS.panel,
    borderWidth: 2,
    borderColor: skin.tones.purple.ink,
    backgroundColor: skin.tones.purple.tint,
  },
  words: { flex: 1, paddingVertical: SPACE.s, paddingStart: 10 },
  actions: {
    alignSelf: "stretch",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACE.xs,
  },
  text: { lineHeight: 19, marginTop: 2 },
  button: {
    minHeight: TARGET,
    paddingHorizontal: 10,
    marginEnd: 6,
    marginBottom: 6,
  },
}));
