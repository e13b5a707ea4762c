import { createContext } from "react";

/** Closes the records and starts the app afresh, at `path` or where it is. */
export const RelaunchContext = createContext((_path?: "/") => {});
