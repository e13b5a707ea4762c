import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/ui/Txt";

/** The product's name, which keeps its words and its typeface in every language. */
export function Wordmark({ large }: { large?: boolean }) {
  return (
    <View
      accessible
      role="heading"
      aria-level={1}
      aria-label="Blackjack Card Counting Tool"
    >
      <Txt variant={large ? "hero" : "title"} figure centered={large}>
        Blackjack
      </Txt>
      <Txt
        variant="fine"
        ink={large ? "purple" : "muted"}
        figure
        centered={large}
        style={styles.capitals}
      >
        Card Counting Tool
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: "uppercase", letterSpacing: 0.8 },
});
