import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Line, layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { PAGE_WIDTH, SPACE, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { LESSONS, type LessonStep } from "./script";

export const COACH_HEIGHT = 116;

/** Stands under the Table, so that it never covers the control that it speaks of. */
export function Coach({
  step,
  last,
  onNext,
  onExit,
}: {
  step: LessonStep;
  last: boolean;
  onNext: () => void;
  onExit: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const text = t(`tutorial.step.${step.text}`);
  useAnnouncement(text);
  const doneOf = (lesson: number) =>
    lesson === step.lesson ? step.progress : Number(lesson < step.lesson);
  return (
    <View
      role="region"
      aria-label={t("tutorial.title")}
      style={[styles.coach, { paddingBottom: bottom }]}
    >
      <View style={styles.column}>
        <Line>
          <View style={[layout.fill, styles.heading]}>
            <Txt testID="tutorial-lesson" variant="smallStrong" ink="purple">
              {t("tutorial.lessonTitle", {
                number: step.lesson + 1,
                total: LESSONS.length,
                name: t(`tutorial.lesson.${step.name}`),
              })}
            </Txt>
            <View style={styles.bars}>
              {LESSONS.map(({ name }, lesson) => (
                <View key={name} style={styles.track}>
                  <View
                    style={[styles.done, { width: `${doneOf(lesson) * 100}%` }]}
                  />
                </View>
              ))}
            </View>
          </View>
          <IconButton
            testID="tutorial-exit"
            icon="x"
            label={t("tutorial.exit")}
            onPress={onExit}
          />
        </Line>
        <Line style={styles.body}>
          <Txt
            testID="tutorial-step"
            role="status"
            style={[layout.fill, styles.text]}
          >
            {text}
          </Txt>
          {!step.tap && (
            <Button
              key={step.text}
              testID="tutorial-next"
              look="main"
              label={t(last ? "tutorial.done" : "tutorial.next")}
              onPress={onNext}
              style={styles.button}
            />
          )}
        </Line>
      </View>
    </View>
  );
}

const useStyles = themed((skin) => ({
  coach: { alignItems: "center", backgroundColor: skin.tones.purple.tint },
  column: {
    width: "100%",
    maxWidth: PAGE_WIDTH,
    minHeight: COACH_HEIGHT,
    paddingStart: 12,
  },
  heading: { gap: 5 },
  bars: { flexDirection: "row", gap: SPACE.xs },
  track: { flex: 1, height: 4, borderRadius: 2, backgroundColor: skin.page },
  done: { height: 4, borderRadius: 2, backgroundColor: skin.tones.purple.ink },
  body: { alignItems: "flex-start", paddingEnd: 12, paddingBottom: SPACE.s },
  text: { lineHeight: 20 },
  button: { minHeight: TARGET, marginTop: SPACE.s },
}));
