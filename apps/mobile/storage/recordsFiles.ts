import { preferences } from "./preferences";

const FIRST_FILE = "records.db";

/** The file in use, and those that were set aside, with the next to go back to first. */
export async function recordsFiles() {
  const [chosen, listed] = await Promise.all([
    preferences.get("recordsFile"),
    preferences.get("recordsSetAside"),
  ]);
  const inUse = chosen ?? FIRST_FILE;
  const setAside = listed?.split(" ") ?? [FIRST_FILE];
  return { inUse, setAside: setAside.filter((file) => file !== inUse) };
}

/** Has the next launch use a new file, or one that was set aside. No file is changed or forgotten. */
export async function switchRecords(to: "empty" | "setAside") {
  const { inUse, setAside } = await recordsFiles();
  const all = [...setAside, inUse];
  await preferences.set("recordsSetAside", all.join(" "));
  await preferences.set(
    "recordsFile",
    to === "empty" ? `records-${all.length + 1}.db` : (setAside[0] ?? inUse),
  );
}
