import { openDatabaseAsync } from "expo-sqlite";

/** A pool file starts with its database's path, flags and a digest, which never change. */
const HEADER_BYTES = 524;
/** A pool file that holds nothing is no longer than this. */
const SPARE_FILE_BYTES = 4096;
/** For a new database, its rollback journal and a temporary file. */
const SPARE_FILES = 3;

type Header = { poolFile: string; bytes: number[] };
type Pool = FileSystemDirectoryHandle;

async function filesIn(pool: Pool) {
  const files: Promise<File>[] = [];
  for await (const entry of pool.values())
    if (entry.kind === "file") files.push(entry.getFile());
  return Promise.all(files);
}

const headerOf = async (file: File) =>
  new Uint8Array(await file.slice(0, HEADER_BYTES).arrayBuffer());

const isHeaderOf = (database: string, bytes: Uint8Array) =>
  bytes.length === HEADER_BYTES &&
  new TextDecoder().decode(bytes).includes(`/${database}\0`);

const copyKey = (database: string) => `blackjack.header.${database}`;

/** Null unless the copy is itself whole, since a bad one would ruin a sound file. */
function headerCopy(database: string) {
  try {
    const copy: Header = JSON.parse(
      localStorage.getItem(copyKey(database)) ?? "",
    );
    const bytes = Uint8Array.from(copy.bytes);
    return isHeaderOf(database, bytes) ? { ...copy, bytes } : null;
  } catch {
    return null;
  }
}

async function copyHeader(pool: Pool, database: string) {
  for (const file of await filesIn(pool)) {
    const bytes = await headerOf(file);
    if (!isHeaderOf(database, bytes)) continue;
    const header: Header = { poolFile: file.name, bytes: [...bytes] };
    localStorage.setItem(copyKey(database), JSON.stringify(header));
  }
}

/** expo-sqlite empties a pool file whose header is damaged. False if there is no copy to put back. */
async function restoreHeader(pool: Pool, database: string) {
  const copy = headerCopy(database);
  const handle =
    copy && (await pool.getFileHandle(copy.poolFile).catch(() => null));
  if (!handle) return false;
  if ((await headerOf(await handle.getFile())).join() !== copy.bytes.join()) {
    const writer = await handle.createWritable({ keepExistingData: true });
    await writer.write(copy.bytes);
    await writer.close();
  }
  return true;
}

/** expo-sqlite fills its pool only when it is empty, so a first launch that was cut short leaves too few files. */
async function topUp(pool: Pool) {
  const files = await filesIn(pool);
  if (files.length === 0) return;
  const spares = files.filter(({ size }) => size <= SPARE_FILE_BYTES);
  for (let count = spares.length; count < SPARE_FILES; count++)
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
}

let onWorkerAsked = () => {};
/** Resolves once the pool is checked and expo-sqlite is asked to start its worker. */
export const workerAsked = new Promise<void>((resolve) => {
  onWorkerAsked = resolve;
});

export async function openFile(database: string) {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const [hasCopy] = await Promise.all([
    restoreHeader(pool, database),
    // A full disk has no room for spare files, and reading needs none.
    topUp(pool).catch(console.warn),
  ]);
  onWorkerAsked();
  const db = await openDatabaseAsync(database);
  // Without the copy the records still open, and the next launch tries again.
  if (!hasCopy) await copyHeader(pool, database).catch(console.warn);
  return db;
}
