// Fast Refresh needs this before React.
import "@expo/metro-runtime";
import { within } from "@/lib/within";
import { keepOffline } from "@/services/install.web";
import { openDatabase } from "@/storage/openDatabase";
import { workerAsked } from "@/storage/openFile.web";
import { loadFonts } from "./fonts";
import { launchEarly } from "./launch";

/** Another tab may hold the records, and the screen that says so must still come. */
const LONGEST_HEAD_START_MS = 300;

/** A timer would wait a second in a hidden tab. */
const nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });

/**
 * SQLite's worker can start while the app's code is evaluated, but a busy page holds it back.
 * So the worker is asked for first, and the code follows in steps.
 */
async function start() {
  // The launch reports any failure.
  await within(
    LONGEST_HEAD_START_MS,
    Promise.race([openDatabase(), workerAsked]),
  ).catch(() => {});
  launchEarly();
  await nextTask();
  loadFonts();
  await nextTask();
  require("expo-router/entry");
  // It must listen for Back before the router has rendered and does so too.
  require("@/components/ui/sheet/systemBack");
}

start();
keepOffline();
