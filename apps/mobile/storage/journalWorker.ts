// Only a worker can write to a browser's file in place, which needs no free space.

/** Room for some 1,500 cards, taken before the disk is full. */
const RESERVED_BYTES = 1024 * 1024;
const REOPEN_MS = 250;

export type JournalMessage = { name: string; text: string; replaces: boolean };

type OpenFile = {
  write(bytes: Uint8Array, place: { at: number }): number;
};
type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<OpenFile>;
};

/** What the file should hold: the text, then zeros. */
const contents = new Uint8Array(RESERVED_BYTES);
const encoder = new TextEncoder();
let end = 0;
let file: OpenFile | undefined;
let state: "closed" | "opening" | "inStep" = "closed";

/** Tries until the last page's worker has let go of the file, and the disk has room for it. */
async function open(name: string) {
  state = "opening";
  try {
    const root = await navigator.storage.getDirectory();
    const handle = await root.getFileHandle(name, { create: true });
    file ??= await (handle as WorkerFileHandle).createSyncAccessHandle();
    if (file.write(contents, { at: 0 }) !== RESERVED_BYTES)
      throw new Error("The disk is full");
    state = "inStep";
  } catch {
    setTimeout(open, REOPEN_MS, name);
  }
}

self.onmessage = ({ data }: MessageEvent<JournalMessage>) => {
  const at = data.replaces ? 0 : end;
  const oldEnd = end;
  end = at + encoder.encodeInto(data.text, contents.subarray(at)).written;
  contents.fill(0, end, oldEnd);
  // A full file ends in a bad line, which tells the next launch that something is missing.
  if (end === RESERVED_BYTES) contents.set(encoder.encode("!"), end - 1);
  if (state === "closed") open(data.name);
  if (state === "inStep")
    file?.write(contents.subarray(at, Math.max(end, oldEnd)), { at });
};
