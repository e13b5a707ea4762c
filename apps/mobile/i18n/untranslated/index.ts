import controls from "./controls.json";
import screens from "./screens.json";
import storage from "./storage.json";
import strategy from "./strategy.json";
import table from "./table.json";
import tutorial from "./tutorial.json";

/** English that is new or reworded, laid over every language until it is translated. */
export const UNTRANSLATED = [
  table,
  strategy,
  storage,
  controls,
  screens,
  tutorial,
];
export type Untranslated = typeof table &
  typeof strategy &
  typeof storage &
  typeof controls &
  typeof screens &
  typeof tutorial;
