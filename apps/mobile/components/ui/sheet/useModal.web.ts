import { useEffect, useRef } from "react";

/** Keeps the keyboard inside the overlay that takes the returned ref, and has Escape close it. */
export function useModal(onClose: () => void) {
  const ref = useRef<HTMLElement>(null);

  useEffect(() => {
    const overlay = ref.current;
    const beneath = overlay?.previousElementSibling;
    const opener = document.activeElement;
    beneath?.setAttribute("inert", "");
    overlay?.focus({ preventScroll: true });
    return () => {
      beneath?.removeAttribute("inert");
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);

  useEffect(() => {
    const overlay = ref.current;
    const onKey = ({ key }: KeyboardEvent) => key === "Escape" && onClose();
    overlay?.addEventListener("keydown", onKey);
    return () => overlay?.removeEventListener("keydown", onKey);
  }, [onClose]);

  return ref;
}
