// Delivers raw touches as React Native does: RCTSurfaceTouchHandler.mm on iOS, JSTouchDispatcher.kt on Android.
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { frameOf, hostsFrom } from "./layout";

const android = Platform.OS === "android";

export function touchScreen() {
  const down = new Map();
  let nextId = 0;

  function send(handler, view, touch) {
    let stopped = false;
    const event = {
      stopPropagation() {
        stopped = true;
      },
      nativeEvent: { changedTouches: [touch], touches: [...down.keys()] },
    };
    const handlers = hostsFrom(view).map(({ props }) => props[handler]);
    act(() => {
      for (const handle of handlers) if (!stopped) handle?.(event);
    });
  }

  function end(handler, touch) {
    const view = down.get(touch);
    if (down.delete(touch)) send(handler, view, touch);
  }

  /** Puts a finger on the middle of a view. */
  function press(id) {
    const { left, top, right, bottom } = frameOf(id);
    const touch = {
      identifier: nextId++,
      pageX: (left + right) / 2,
      pageY: (top + bottom) / 2,
    };
    // Android finds a view for the first finger only.
    const [first] = down.values();
    const view = (android && first) || screen.getByTestId(id);
    down.set(touch, view);
    send("onTouchStart", view, touch);
    return {
      move(dx, dy) {
        touch.pageX += dx;
        touch.pageY += dy;
        if (down.has(touch)) send("onTouchMove", view, touch);
      },
      lift: () => end("onTouchEnd", touch),
    };
  }

  /** The scroll view around a view. */
  function scrollerOf(id) {
    const scroller = hostsFrom(screen.getByTestId(id)).find(
      ({ type }) => type === "RCTScrollView",
    );
    const report = (handler, y = 0) =>
      act(() => {
        scroller.props[handler]?.({ nativeEvent: { contentOffset: { y } } });
      });
    return {
      beginDrag() {
        // Only Android's scroll view cancels the touches that it takes over.
        if (android)
          for (const touch of down.keys()) end("onTouchCancel", touch);
        report("onScrollBeginDrag");
      },
      moveTo: (y) => report("onScroll", y),
      beginGlide: () => report("onMomentumScrollBegin"),
      endGlide: () => report("onMomentumScrollEnd"),
    };
  }

  return { press, scrollerOf };
}
