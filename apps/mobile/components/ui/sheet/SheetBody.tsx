import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { SPACE } from "@/theme/tokens";
import { themed, useSkin } from "@/theme/useSkin";
import { Icon } from "../Icon";

const MARK_HEIGHT = 16;

/** A sheet's content. It may be cut off right between two lines, so a mark says that more lies below. */
export function SheetBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { muted } = useSkin();
  const sizes = useRef({ whole: 0, shown: Infinity, above: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measured(size: Partial<typeof sizes.current>) {
    const { whole, shown, above } = Object.assign(sizes.current, size);
    setHasMore(whole - shown - above > SPACE.xs);
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) =>
          measured({ shown: nativeEvent.layout.height })
        }
        onContentSizeChange={(_, whole) => measured({ whole })}
        onScroll={({ nativeEvent }) =>
          measured({ above: nativeEvent.contentOffset.y })
        }
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View testID="more-below" style={styles.edge}>
          <View style={styles.mark}>
            <Icon name="chevron-down" size={MARK_HEIGHT} color={muted} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = themed((skin) => ({
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: SPACE.m, gap: SPACE.s },
  // It takes no height, so nothing moves when it comes or goes.
  edge: {
    height: 1,
    marginTop: -1,
    alignItems: "center",
    backgroundColor: skin.outline,
    pointerEvents: "none",
  },
  mark: {
    top: -MARK_HEIGHT / 2,
    paddingHorizontal: SPACE.s,
    backgroundColor: skin.panel,
  },
}));
