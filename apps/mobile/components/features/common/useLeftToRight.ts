import { leftToRight } from "@/lib/textDirection";
import { useSkin } from "@/theme/useSkin";

/** For an address or an error, which people copy: it gets direction marks only where it needs them. */
export function useLeftToRight() {
  return useSkin().rightToLeft ? leftToRight : (text: string) => text;
}
