import type { State } from "../makeStore";

export const selectProfile = (state: State) => state.records.profiles[0];

export function selectProfileId(state: State): string {
  const profile = selectProfile(state);
  if (!profile) throw new Error("Nobody is signed in");
  return profile.id;
}
