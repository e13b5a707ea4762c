import { createContext, type ReactNode, useContext, useMemo } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { DARK, LIGHT, type Palette } from "./tokens";

export type Skin = Palette & {
  dark: boolean;
  latin: boolean;
  rightToLeft: boolean;
};

const SkinContext = createContext<Skin>({
  ...DARK,
  dark: true,
  latin: true,
  rightToLeft: false,
});

export function SkinProvider({
  latin,
  rightToLeft,
  children,
}: {
  latin: boolean;
  rightToLeft: boolean;
  children: ReactNode;
}) {
  const dark = useColorScheme() !== "light";
  const skin = useMemo(
    () => ({ ...(dark ? DARK : LIGHT), dark, latin, rightToLeft }),
    [dark, latin, rightToLeft],
  );
  return <SkinContext value={skin}>{children}</SkinContext>;
}

export const useSkin = () => useContext(SkinContext);

/** Makes a hook for a style sheet, which is built once for each skin. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  build: (skin: Skin) => T,
): () => T {
  const sheets = new WeakMap<Skin, T>();
  // biome-ignore lint/correctness/noComponentHookFactories: called once per file, at module level
  return function useStyles() {
    const skin = useSkin();
    const sheet = sheets.get(skin) ?? StyleSheet.create(build(skin));
    sheets.set(skin, sheet);
    return sheet;
  };
}

/** One style for each key, for use inside `themed`. */
export function styleEach<K extends string, V, S>(
  table: Record<K, V>,
  style: (value: V) => S,
): Record<K, S> {
  return Object.fromEntries(
    Object.entries<V>(table).map(([key, value]) => [key, style(value)]),
  ) as Record<K, S>;
}
