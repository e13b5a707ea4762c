import { Direction } from "@/components/ui/Direction";
import { Txt } from "@/components/ui/Txt";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";

/** Ranks as small cards, since as plain text "10 5" reads as 105 and a total looks like one more card. */
export function CardFaces({
  ranks,
  large,
}: {
  ranks: readonly string[];
  large?: boolean;
}) {
  const styles = useStyles();
  return (
    <Direction dir="ltr" style={styles.faces}>
      {ranks.map((rank, place) => (
        <Txt
          // biome-ignore lint/suspicious/noArrayIndexKey: a rank has only its place
          key={place}
          variant={large ? "strong" : "fineStrong"}
          ink="cardInk"
          figure
          centered
          style={[styles.face, large && styles.large]}
        >
          {rank}
        </Txt>
      ))}
    </Direction>
  );
}

const useStyles = themed((skin) => ({
  faces: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: skin.rightToLeft ? "flex-end" : "flex-start",
    gap: 2,
  },
  large: { minWidth: 25, paddingTop: 6, borderRadius: RADIUS.card },
  face: {
    top: 0,
    minWidth: 17,
    paddingHorizontal: 1,
    paddingTop: 4,
    paddingBottom: 2,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: skin.cardEdge,
    backgroundColor: skin.cardFace,
    overflow: "hidden",
  },
}));
