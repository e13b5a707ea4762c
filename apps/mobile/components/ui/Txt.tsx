import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, Text, type TextProps } from "react-native";
import type { ToneName } from "@/theme/tokens";
import { roomForAccents, typeStyle } from "@/theme/typography";
import { styleEach, themed } from "@/theme/useSkin";

const FACES = {
  hero: { size: 39, line: 44, bold: true },
  title: { size: 25, line: 28, bold: true },
  heading: { size: 20, line: 24, bold: true },
  strong: { size: 17, line: 22, bold: true },
  body: { size: 17, line: 23 },
  small: { size: 15, line: 20 },
  smallStrong: { size: 15, line: 17, bold: true },
  fine: { size: 13, line: 14 },
  fineStrong: { size: 13, line: 14, bold: true },
};

export type Variant = keyof typeof FACES;
export type Ink =
  ToneName | "muted" | "onMain" | "cardInk" | "feltText" | "feltMuted";

export function Txt({
  variant = "body",
  ink = "neutral",
  figure,
  centered,
  nested,
  style,
  ...rest
}: TextProps & {
  variant?: Variant;
  ink?: Ink;
  /** Ranks and counts, which keep League Spartan in every language. */
  figure?: boolean;
  centered?: boolean;
  /** Inside another Txt, which has already moved the line down. */
  nested?: boolean;
}) {
  const words = useWords();
  const figures = useFigures();
  const inks = useInks();
  const aligns = useAligns();
  const styles = [
    (figure ? figures : words)[variant],
    inks[ink],
    centered ? aligns.center : aligns.start,
    nested && aligns.nested,
    style,
  ];
  if (process.env.EXPO_OS !== "web" && !figure && !nested)
    styles.push(
      roomForAccents(StyleSheet.flatten(styles), PixelRatio.getFontScale()),
    );
  return <Text {...rest} style={styles} />;
}

/** A small heading in tracked capitals. */
export function Label({
  ink = "muted",
  children,
  ...rest
}: TextProps & { ink?: Ink }) {
  const { capitals } = useAligns();
  // iOS makes capitals without regard to the language.
  const dotted =
    useTranslation().i18n.language === "tr" && typeof children === "string";
  return (
    <Txt variant="fine" ink={ink} {...rest} style={[capitals, rest.style]}>
      {dotted ? children.toLocaleUpperCase("tr") : children}
    </Txt>
  );
}

const useWords = themed((skin) =>
  styleEach(FACES, (face) => typeStyle(face, skin.latin)),
);
const useFigures = themed(() =>
  styleEach(FACES, (face) => typeStyle(face, true)),
);
const useInks = themed(
  ({ tones, muted, onMain, cardInk, feltText, feltMuted }) => ({
    ...styleEach(tones, ({ ink }) => ({ color: ink })),
    ...styleEach({ muted, onMain, cardInk, feltText, feltMuted }, (color) => ({
      color,
    })),
  }),
);
const useAligns = themed((skin) => ({
  nested: { top: 0 },
  center: { textAlign: "center" },
  // A phone reads "left" as the start of the line; a browser takes it literally.
  start: {
    textAlign:
      skin.rightToLeft && process.env.EXPO_OS === "web" ? "right" : "left",
  },
  capitals: skin.latin
    ? { textTransform: "uppercase", letterSpacing: 0.8 }
    : {},
}));
