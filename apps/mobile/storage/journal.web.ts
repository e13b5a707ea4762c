import type { Journal } from "./journal";
import type { JournalMessage } from "./journalWorker";

/** The file is padded with zeros, and nearly always holds nothing else. */
async function textOf(name: string) {
  const root = await navigator.storage.getDirectory();
  const handle = await root.getFileHandle(name).catch(() => null);
  const file = await handle?.getFile();
  if (!file || (await file.slice(0, 1).text()) === "\0") return "";
  return (await file.text()).split("\0", 1).join();
}

/**
 * A file takes each action at once, and outlasts a browser that is killed; local storage
 * reaches the disk too late for that. But a page that closes ends the file's worker in
 * mid-write, so local storage takes a copy as the page goes.
 */
export async function openJournal(file: string): Promise<Journal> {
  const name = `blackjack.pending.${file}`;
  const copies = [localStorage.getItem(name) ?? "", await textOf(name)];
  let worker: Worker | undefined;
  let text = "";

  function send(message: Omit<JournalMessage, "name">) {
    worker ??= new Worker(new URL("./journalWorker", window.location.href));
    worker.postMessage({ name, ...message });
  }

  function copyOnLeaving(event: Event) {
    try {
      if (text) localStorage.setItem(name, text);
    } catch {
      // Has the browser ask before it leaves.
      event.preventDefault();
    }
  }

  for (const event of ["beforeunload", "pagehide", "visibilitychange"])
    window.addEventListener(event, copyOnLeaving);

  return {
    copies,
    append(line) {
      text += line;
      send({ text: line, replaces: false });
    },
    replace(lines) {
      text = lines;
      send({ text, replaces: true });
      if (!text) localStorage.removeItem(name);
    },
  };
}
