import { createContext } from "react";

/** Closes the records and starts the app afresh. */
export const RelaunchContext = createContext(() => {});
