import { openDatabaseAsync } from "expo-sqlite";

export const openFile = (file: string) => openDatabaseAsync(file);
