import { useButtonStyles } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTints } from "@/components/ui/Panel";
import { Touch, type TouchProps } from "@/components/ui/tap/Touch";
import { useSkin } from "@/theme/useSkin";
import { sizeToFit } from "../fitText";
import { useMetrics } from "../metrics";
import { SizedTxt } from "../SizedTxt";
import { SHARES, type Share, usePanelFrames } from "./frame";

const longestWord = (text: string) =>
  text.split(" ").reduce((a, b) => (b.length > a.length ? b : a));

/** Stands beside a notice, as tall as it. The wide one is the usual answer. */
export function PanelButton({
  share,
  label,
  note,
  icon,
  marked,
  ...rest
}: TouchProps & {
  share: Share;
  label: string;
  note?: string | false;
  icon?: IconName;
  marked?: boolean;
}) {
  const frames = usePanelFrames();
  const buttons = useButtonStyles();
  const tints = useTints();
  const skin = useSkin();
  const metrics = useMetrics();
  const main = share === "wide";
  const width = metrics.width * SHARES[share];
  const ink = {
    color: main ? skin.onMain : skin.tones[marked ? "gold" : "neutral"].ink,
  };
  const size = sizeToFit(
    longestWord(label),
    (width - 22) / metrics.textScale,
    12,
    main ? 20 : 17,
  );
  return (
    <Touch
      {...rest}
      style={[
        frames.frame,
        frames.side,
        main ? buttons.main : buttons.outlined,
        marked && tints.gold,
        { width, gap: 3 },
      ]}
    >
      {icon && <Icon name={icon} size={main ? 24 : 20} color={ink.color} />}
      <SizedTxt size={size} centered style={ink}>{`${label} `}</SizedTxt>
      {note && (
        <SizedTxt size={13} bold={false} centered style={ink}>
          {note}
        </SizedTxt>
      )}
    </Touch>
  );
}
