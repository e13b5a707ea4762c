import { mkdirSync, readdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { create } from "tar";
import { name, version } from "../package.json";
import { ROOT, WEB_BUILD } from "./paths.mjs";

const destination = resolve(process.argv[2] ?? join(ROOT, "release"));
const prefix = `${name}-${version}-web`;
const file = join(destination, `${prefix}.tar.gz`);

mkdirSync(destination, { recursive: true });
create(
  { file, prefix, cwd: WEB_BUILD, gzip: true, portable: true, sync: true },
  readdirSync(WEB_BUILD),
);
console.log(file);
