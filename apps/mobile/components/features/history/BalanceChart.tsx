import type { Money } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Polygon, Polyline } from "react-native-svg";
import { Direction } from "@/components/ui/Direction";
import { layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { SPACE } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";

const WIDTH = 300;
const HEIGHT = 72;
const MARGIN = 7;

/** The confirmed balance after each round. The dashed line is the starting balance. */
export function BalanceChart({ balances }: { balances: readonly Money[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { tones, outline } = useSkin();
  const [start = 0] = balances;
  const high = balances.reduce((a, b) => Math.max(a, b));
  const low = balances.reduce((a, b) => Math.min(a, b));
  const y = (balance: Money) =>
    high === low
      ? HEIGHT / 2
      : MARGIN + ((high - balance) / (high - low)) * (HEIGHT - 2 * MARGIN);
  const points = balances
    .map(
      (balance, index) =>
        `${((index / (balances.length - 1)) * WIDTH).toFixed(1)},${y(balance).toFixed(1)}`,
    )
    .join(" ");

  return (
    <Direction
      dir="ltr"
      testID="balance-chart"
      accessible
      role="img"
      aria-label={t("history.chart", {
        start: formats.money(start),
        end: formats.money(balances.at(-1) ?? start),
      })}
      style={styles.chart}
    >
      <View style={high === low ? styles.level : styles.scale}>
        {[...new Set([high, low])].map((amount) => (
          <Txt key={amount} variant="fine" ink="muted" figure>
            {formats.money(amount)}
          </Txt>
        ))}
      </View>
      <View style={layout.fill}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Polygon
            points={`${points} ${WIDTH},${y(start)}`}
            fill={tones.purple.tint}
          />
          <Line
            x1={0}
            x2={WIDTH}
            y1={y(start)}
            y2={y(start)}
            stroke={outline}
            strokeDasharray="4 4"
          />
          <Polyline
            points={points}
            fill="none"
            stroke={tones.purple.ink}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACE.s },
  scale: { justifyContent: "space-between" },
  level: { justifyContent: "center" },
});
