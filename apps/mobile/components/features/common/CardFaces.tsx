import { Direction } from "@/components/ui/Direction";
import { Txt } from "@/components/ui/Txt";
import { themed } from "@/theme/useSkin";

/** Ranks as small cards, since as plain text "10 5" reads as 105 and a total looks like one more card. */
export function CardFaces({ ranks }: { ranks: readonly string[] }) {
  const styles = useStyles();
  return (
    <Direction dir="ltr" style={styles.faces}>
      {ranks.map((rank, place) => (
        <Txt
          // biome-ignore lint/suspicious/noArrayIndexKey: a rank has only its place
          key={place}
          variant="fineStrong"
          ink="cardInk"
          figure
          centered
          style={styles.face}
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
