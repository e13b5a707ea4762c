import Feather from "@expo/vector-icons/Feather";
import { useSkin } from "@/theme/useSkin";

export type IconName = keyof typeof Feather.glyphMap;

const MIRRORED: Partial<Record<IconName, IconName>> = {
  "chevron-left": "chevron-right",
  "chevron-right": "chevron-left",
};

export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const skin = useSkin();
  const glyph = (skin.rightToLeft && MIRRORED[name]) || name;
  return (
    <Feather aria-hidden name={glyph} size={size} color={color ?? skin.text} />
  );
}
