import { FocusScope } from "@radix-ui/react-focus-scope";
import { type CSSProperties, useEffect, useRef } from "react";
import type { DialogProps } from "./props";
import { useDialog } from "./useDialog";

const FILL: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  overflow: "clip",
  outline: "none",
};

export function Dialog({
  label,
  testID,
  inFront = true,
  onDismiss,
  children,
}: DialogProps) {
  const dialog = useRef<HTMLDivElement>(null);
  useDialog(onDismiss, inFront);

  // Radix gives the focus back on a timer, too late for a dialog that takes this one's place.
  useEffect(() => {
    const opener = document.activeElement;
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);

  return (
    <FocusScope
      ref={dialog}
      data-testid={testID}
      role="dialog"
      aria-modal
      aria-label={label}
      loop
      trapped={inFront}
      onMountAutoFocus={(event) => {
        event.preventDefault();
        dialog.current?.focus({ preventScroll: true });
      }}
      onUnmountAutoFocus={(event) => event.preventDefault()}
      style={FILL}
    >
      {children}
    </FocusScope>
  );
}
