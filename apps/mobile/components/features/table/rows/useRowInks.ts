import { styleEach, themed } from "@/theme/useSkin";

export const useRowInks = themed((skin) =>
  styleEach(skin.rows, ({ ink }) => ({ color: ink })),
);
