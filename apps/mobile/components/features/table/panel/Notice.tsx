import { View } from "react-native";
import { Touch } from "@/components/ui/tap/Touch";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { ToneName } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { sizeToFit, widthInEms } from "../fitText";
import { LINE_IN_SIZES, SizedTxt } from "../SizedTxt";
import {
  ChartButton,
  CORNER,
  type Share,
  usePanelFrames,
  useTextRoom,
} from "./frame";

const HEADLINE = { smallest: 17, largest: 40 };

/** What takes the advice's place: a headline between small lines, on the plain panel so that it never looks like advice. */
export function Notice({
  lead,
  headline,
  tone,
  notes = [],
  framed,
  beside,
  testID,
  leadID,
  onPress,
  onChart,
}: {
  lead?: string;
  headline: string;
  tone: ToneName;
  notes?: readonly (string | false | null | undefined)[];
  /** It waits for an answer. */
  framed?: boolean;
  beside: Share[];
  testID?: string;
  leadID?: string;
  onPress?: () => void;
  onChart?: () => void;
}) {
  const frames = usePanelFrames();
  const { tones } = useSkin();
  const { width, height } = useTextRoom(beside);
  const below = notes.filter((note) => typeof note === "string");
  const heightAt = (size: number) =>
    [lead ?? "", ...below].reduce(
      (sum, text) =>
        sum + Math.ceil((widthInEms(text, false) * size) / width) * size,
      0,
    );
  const small =
    [15, 13].find(
      (size) => heightAt(size) + HEADLINE.largest < height / LINE_IN_SIZES,
    ) ?? 12;
  const largest = Math.min(
    HEADLINE.largest,
    height / LINE_IN_SIZES - heightAt(small) - 6,
  );
  useAnnouncement([lead, headline, ...below].filter(Boolean).join(". "));

  const words = (
    <View role="status" style={frames.words}>
      {lead && (
        <SizedTxt
          testID={leadID}
          size={small}
          bold={false}
          ink="muted"
          style={frames.clearOfCorner}
        >{`${lead} `}</SizedTxt>
      )}
      <SizedTxt
        size={sizeToFit(
          headline,
          lead ? width : width - CORNER,
          HEADLINE.smallest,
          largest,
        )}
        ink={tone}
        style={!lead && frames.clearOfCorner}
      >
        {`${headline} `}
      </SizedTxt>
      {below.length > 0 && (
        <SizedTxt size={small} bold={false} ink="muted">
          {below.join("\n")}
        </SizedTxt>
      )}
    </View>
  );
  return (
    <View
      style={[
        frames.frame,
        frames.main,
        framed && { borderColor: tones[tone].ink },
      ]}
    >
      {onPress ? (
        <Touch testID={testID} onPress={onPress} style={frames.main}>
          {words}
        </Touch>
      ) : (
        <View testID={testID} style={frames.main}>
          {words}
        </View>
      )}
      {onChart && <ChartButton onPress={onChart} />}
    </View>
  );
}
