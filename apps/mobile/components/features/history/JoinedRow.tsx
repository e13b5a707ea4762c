import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";

/** A slice of a panel, so that rows which a list mounts one by one look like one panel. */
export function JoinedRow({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = themed((skin) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: skin.border,
    backgroundColor: skin.panel,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  last: {
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
}));
