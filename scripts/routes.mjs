import { readdirSync } from "node:fs";
import { join } from "node:path";
import { APP } from "./paths.mjs";

const SOURCE_SUFFIX = /(\.web)?\.tsx$/;
const GROUP = /^\(.*\)$/;
const NOT_A_FIXED_PAGE = /^[_+[]|\./;

export function routeFolders() {
  return readdirSync(join(APP, "app"), { recursive: true, encoding: "utf8" })
    .filter((file) => SOURCE_SUFFIX.test(file))
    .map((file) => file.replace(SOURCE_SUFFIX, "").split(/[\\/]/))
    .filter((parts) => !parts.some((part) => NOT_A_FIXED_PAGE.test(part)))
    .map((parts) =>
      parts.filter((part) => !GROUP.test(part) && part !== "index"),
    )
    .filter((parts) => parts.length > 0)
    .map((parts) => join(...parts));
}
