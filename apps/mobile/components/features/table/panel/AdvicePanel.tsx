import { unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { themed } from "@/theme/useSkin";
import { PLAY_TONES } from "../../common/tones";
import { useAdviceWords } from "../../strategy/useAdviceWords";
import { sizeToFit, widthInEms } from "../fitText";
import { useMetrics } from "../metrics";
import { useRound } from "../roundContext";
import { LINE_IN_SIZES, SizedTxt } from "../SizedTxt";
import { ChartButton, CORNER, usePanelFrames, useTextRoom } from "./frame";

const STATE_INKS = {
  needsUpcard: "muted",
  needsCard: "muted",
  blackjack: "purple",
  bust: "red",
  play: "neutral",
} as const;
const WORD = { largest: 64, roomy: 40, compact: 28, smallest: 17, prompt: 25 };
const SMALLEST_REASON = 12;

const linesOf = (text: string, size: number, width: number) =>
  text
    .split("\n")
    .reduce(
      (lines, part) =>
        lines + Math.ceil((widthInEms(part, false) * size) / width),
      0,
    );

/** The largest reason that leaves the word its least size. The caveat has a line of its own while there is room. */
function arrange(
  parts: string[],
  { width, height }: { width: number; height: number },
  leastWord: number,
) {
  const setAt = (size: number, between: string) => {
    const text = parts.join(between);
    return {
      text,
      size,
      wordRoom: height / LINE_IN_SIZES - linesOf(text, size, width) * size,
    };
  };
  return (
    [setAt(17, "\n"), setAt(15, "\n")].find(
      ({ wordRoom }) => wordRoom >= leastWord + 16,
    ) ??
    [setAt(13, "\n"), setAt(13, " ")].find(
      ({ wordRoom }) => wordRoom >= leastWord,
    ) ??
    setAt(SMALLEST_REASON, " ")
  );
}

export function AdvicePanel({ onChart }: { onChart: () => void }) {
  const { t } = useTranslation();
  const frames = usePanelFrames();
  const styles = useStyles();
  const { roomy } = useMetrics();
  const room = useTextRoom(["wide"]);
  const cards = useRound(({ spot }) => spot.cards);
  const spot = useRound(({ spot: { cards: _cards, ...rest } }) => rest);
  const { rules, state, tone } = useRound(({ rules, advice }) => ({
    rules,
    state: advice.state,
    tone: advice.state === "play" && PLAY_TONES[advice.play],
  }));
  const { word, reason } = useAdviceWords({ ...spot, cards }, rules);
  const caveats =
    unconfirmedIn(rules).length > 0 ? [t("advice.unconfirmed")] : [];
  const least = roomy ? WORD.roomy : WORD.compact;
  const { text, size, wordRoom } = arrange([reason, ...caveats], room, least);
  const largest =
    STATE_INKS[state] === "muted"
      ? WORD.prompt
      : Math.min(WORD.largest, Math.max(least, wordRoom - 14));
  useAnnouncement(`${word}. ${text}`);

  return (
    <View style={[frames.frame, frames.main, tone && frames[tone]]}>
      <View role="status" style={frames.words}>
        <SizedTxt
          testID="advice"
          size={sizeToFit(
            word,
            room.width - CORNER,
            WORD.smallest,
            Math.min(largest, wordRoom),
          )}
          ink={STATE_INKS[state]}
          style={[frames.clearOfCorner, tone && styles.lit]}
        >
          {word}
        </SizedTxt>
        <SizedTxt
          testID="advice-reason"
          size={size}
          bold={false}
          ink="muted"
          style={tone && styles.lit}
        >
          {text}
        </SizedTxt>
      </View>
      <ChartButton whole lit={!!tone} onPress={onChart} />
    </View>
  );
}

const useStyles = themed((skin) => ({ lit: { color: skin.onLit } }));
