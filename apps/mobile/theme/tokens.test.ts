import { DARK, LIGHT } from "./tokens";

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const level = Number.parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (pair) =>
  Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

test.each(Object.entries({ DARK, LIGHT }))(
  "text in %s keeps a contrast of 4.5",
  (_, skin) => {
    const pairs = [
      [skin.onMain, skin.main],
      [skin.cardInk, skin.cardFace],
      [skin.feltMuted, skin.feltGlow],
      [skin.onChip, skin.chip],
      ...Object.values(skin.lit).map((fill) => [skin.onLit, fill]),
      ...Object.values(skin.rows).flatMap(({ ground, key, ink }) => [
        [ink, key],
        ...[
          ink,
          skin.text,
          skin.muted,
          skin.tones.gold.ink,
          skin.tones.red.ink,
        ].map((text) => [text, ground]),
      ]),
      ...Object.values(skin.tones).flatMap(({ ink, tint }) => [
        ...[tint, skin.page, skin.panel, skin.key].map((ground) => [
          ink,
          ground,
        ]),
        [skin.text, tint],
        [skin.muted, tint],
      ]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
