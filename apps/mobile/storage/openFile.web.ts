import { openDatabaseAsync } from "expo-sqlite";

/** A pool file starts with its database's path, flags and a digest, which never change. */
const HEADER_BYTES = 524;

type Header = { poolFile: string; bytes: number[] };

async function poolFiles() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const entry of pool.values())
    if (entry.kind === "file") files.push(entry);
  return files;
}

async function headerOf(poolFile: FileSystemFileHandle) {
  const start = (await poolFile.getFile()).slice(0, HEADER_BYTES);
  return new Uint8Array(await start.arrayBuffer());
}

async function mend({ poolFile, bytes }: Header) {
  const handle = (await poolFiles()).find(({ name }) => name === poolFile);
  if (!handle || (await headerOf(handle)).join() === bytes.join()) return;
  const writer = await handle.createWritable({ keepExistingData: true });
  await writer.write(Uint8Array.from(bytes));
  await writer.close();
}

async function remember(key: string, file: string) {
  for (const handle of await poolFiles()) {
    const bytes = await headerOf(handle);
    if (!new TextDecoder().decode(bytes).includes(`/${file}\0`)) continue;
    const header: Header = { poolFile: handle.name, bytes: [...bytes] };
    localStorage.setItem(key, JSON.stringify(header));
  }
}

/** expo-sqlite empties a pool file whose header is damaged, so a copy of the header is put back first. */
export async function openFile(file: string) {
  const key = `blackjack.header.${file}`;
  const copy = localStorage.getItem(key);
  if (copy) await mend(JSON.parse(copy));
  const db = await openDatabaseAsync(file);
  // Without the copy the records still open, and the next launch tries again.
  if (!copy) remember(key, file).catch(console.warn);
  return db;
}
