import { useContext, useEffect, useRef, useState } from "react";
import { recordsFiles, switchRecords } from "@/storage/recordsFiles";
import { RelaunchContext } from "./relaunch";

export function useOtherRecords() {
  const relaunch = useContext(RelaunchContext);
  const [hasSetAside, setHasSetAside] = useState(false);
  const isSwitching = useRef(false);

  useEffect(() => {
    recordsFiles().then(
      ({ setAside }) => setHasSetAside(setAside.length > 0),
      console.warn,
    );
  }, []);

  function switchTo(records: "empty" | "setAside") {
    // A second tap would switch straight back.
    if (isSwitching.current) return;
    isSwitching.current = true;
    switchRecords(records)
      .catch(console.warn)
      .then(() => relaunch("/"));
  }

  return { hasSetAside, switchTo };
}
