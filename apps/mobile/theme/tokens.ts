export const SPACE = { xs: 4, s: 8, m: 16, l: 32 } as const;
export const RADIUS = { card: 4, field: 8, panel: 12, sheet: 24 } as const;
/** The least width and height of anything that is tapped. */
export const TARGET = 44;
export const PAGE_WIDTH = 520;
export const PRESSED_OPACITY = 0.7;
export const MOTION_MS = 180;

export const FONTS = {
  regular: "LeagueSpartan_400Regular",
  bold: "LeagueSpartan_700Bold",
} as const;

export type ToneName =
  "neutral" | "green" | "red" | "blue" | "gold" | "plum" | "purple";
/** Ink reads on its tint, and on the page and panels. */
export type Tone = { ink: string; tint: string };

const SHARED = {
  cardFace: "#ffffff",
  cardInk: "#111111",
  restingCard: "#c9cdd1",
  newestCard: "#9a63e0",
  felt: "#041209",
  feltGlow: "#0b2414",
  feltRim: "#0f2215",
  feltText: "#e4e2e1",
  feltMuted: "#bfbebe",
  feltTrack: "#24402d",
  feltProgress: "#bd96ea",
  chip: "#5b3a94",
  onChip: "#ffffff",
  /** The advice, and the button that carries it out. They are the brightest things on the Table in both themes. */
  lit: {
    green: "#b5dd85",
    blue: "#8ccaf0",
    gold: "#f0b67c",
    plum: "#d5b6da",
    red: "#f98b7d",
  },
  onLit: "#111111",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const DARK = {
  ...SHARED,
  page: "#000000",
  panel: "#171717",
  inset: "#0f0f0f",
  key: "#2c2a29",
  border: "#2c2c2c",
  outline: "#6b6866",
  cardEdge: "#e5e5e5",
  text: "#e4e2e1",
  muted: "#bfbebe",
  main: "#fcfcfc",
  onMain: "#32302f",
  rows: {
    dealer: { ground: "#07190e", key: "#1b3d27", ink: "#cdeed6" },
    me: { ground: "#091724", key: "#1b3a55", ink: "#cfe8fa" },
    others: { ground: "#161514", key: "#302e2c", ink: "#e4e2e1" },
  },
  tones: {
    neutral: { ink: "#e4e2e1", tint: "#2c2a29" },
    green: { ink: "#b5dd85", tint: "#2c3a21" },
    red: { ink: "#f98b7d", tint: "#411e1a" },
    blue: { ink: "#8ccaf0", tint: "#1f3240" },
    gold: { ink: "#f0b67c", tint: "#43331f" },
    plum: { ink: "#d5b6da", tint: "#3c2a3f" },
    purple: { ink: "#cfb0f3", tint: "#352c58" },
  } satisfies Record<ToneName, Tone>,
};

export type Palette = typeof DARK;
export type LitTone = keyof Palette["lit"];

export const LIGHT: Palette = {
  ...SHARED,
  page: "#fcfcfc",
  panel: "#ffffff",
  inset: "#f2f2f2",
  key: "#efeeed",
  border: "#e2e2e2",
  outline: "#8f8c8a",
  cardEdge: "#8f8c8a",
  text: "#32302f",
  muted: "#615e5c",
  main: "#32302f",
  onMain: "#fcfcfc",
  rows: {
    dealer: { ground: "#dcefe0", key: "#b4dabe", ink: "#123d20" },
    me: { ground: "#dcebf9", key: "#b3d4f0", ink: "#0f3a5a" },
    others: { ground: "#edebe8", key: "#d6d3cf", ink: "#32302f" },
  },
  tones: {
    neutral: { ink: "#32302f", tint: "#efeeed" },
    green: { ink: "#3c6410", tint: "#e2f3cf" },
    red: { ink: "#ab2e1b", tint: "#fbe4de" },
    blue: { ink: "#104b71", tint: "#dde9f1" },
    gold: { ink: "#763d16", tint: "#fce8d6" },
    plum: { ink: "#6b3474", tint: "#f2e4f4" },
    purple: { ink: "#5b3a94", tint: "#ece3fa" },
  },
};
