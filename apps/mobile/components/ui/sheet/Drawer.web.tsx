import { type PointerEvent, useRef } from "react";
import { View } from "react-native";
import { CLOSING_DRAG_PX, type DrawerProps } from "./props";
import "./drawer.css";

const MARK: object = { dataSet: { drawer: "" } };

/** CSS and pointer capture do this with no render, and keep Reanimated and Gesture Handler out of the web bundle. */
export function Drawer({ grip, onDraggedAway, style, children }: DrawerProps) {
  const heldAt = useRef<number | null>(null);
  const draggedBy = ({ clientY }: PointerEvent) =>
    Math.max(0, clientY - (heldAt.current ?? clientY));

  function follow(event: PointerEvent) {
    const drawer = event.currentTarget.closest<HTMLElement>("[data-drawer]");
    drawer?.toggleAttribute("data-held", heldAt.current !== null);
    drawer?.style.setProperty("translate", `0 ${draggedBy(event)}px`);
  }

  return (
    <View {...MARK} style={style}>
      <div
        data-grip
        onPointerDown={(event) => {
          heldAt.current = event.clientY;
          event.currentTarget.setPointerCapture(event.pointerId);
        }}
        onPointerMove={follow}
        onPointerUp={(event) => {
          if (draggedBy(event) > CLOSING_DRAG_PX) onDraggedAway();
        }}
        onLostPointerCapture={(event) => {
          heldAt.current = null;
          follow(event);
        }}
      >
        {grip}
      </div>
      {children}
    </View>
  );
}
