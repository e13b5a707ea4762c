import { View } from "react-native";
import { RADIUS, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { Txt } from "./Txt";
import { Touch } from "./tap/Touch";

export type Segment<T> = { value: T; label: string; testID?: string };

/** More than these may not fit, and wrap whole rather than break their words. */
const MOST_ON_A_LINE = 3;

/** One choice out of a few. */
export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, options.length > MOST_ON_A_LINE && styles.wrapping]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            testID={option.testID}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Txt
              variant={chosen ? "smallStrong" : "small"}
              ink={chosen ? "purple" : "muted"}
              centered
              style={styles.text}
            >
              {option.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themed((skin) => ({
  group: {
    flexDirection: "row",
    flexShrink: 1,
    borderRadius: RADIUS.field,
    backgroundColor: skin.key,
  },
  wrapping: { flexWrap: "wrap" },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 4,
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: {
    backgroundColor: skin.tones.purple.tint,
    borderColor: skin.tones.purple.ink,
  },
  text: { lineHeight: 17 },
}));
