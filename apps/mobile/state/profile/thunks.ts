import { FULL_CREDITS } from "@blackjack/rules";
import { hashPassword, passwordMatches } from "@/auth/passwords";
import { canHash } from "@/auth/pbkdf2";
import type { IdentityProblem } from "@/services/google/identity";
import { findAccount, findProfile } from "@/storage/profiles";
import type { Edit, Profile, Records } from "@/storage/schema";
import { readProfile } from "@/storage/workingSet";
import type { Dependencies } from "../dependencies";
import { refreshPlan } from "../entitlement/thunks";
import type { Thunk } from "../makeStore";
import { oneAtATime } from "../oneAtATime";
import { drop, put, set } from "../records/edits";
import { profileOpened, recordsEdited } from "../records/slice";
import { selectProfile } from "./selectors";

export type SignInProblem =
  | IdentityProblem
  | "offline"
  | "notSetUp"
  | "wrongPassword"
  | "emailTaken"
  | "needsBuild"
  | "storage";

type Who = Pick<Profile, "kind" | "externalId" | "email">;

export function newProfileEdits(
  { newId, now }: Dependencies,
  who: Who,
  id = newId(),
): Edit[] {
  return [
    put("profiles", {
      ...who,
      id,
      language: "system",
      signedIn: false,
      createdAt: now(),
    }),
    put("entitlements", {
      id: newId(),
      profileId: id,
      vip: false,
      plan: null,
      expiresAt: null,
      credits: FULL_CREDITS,
      roundsSinceAd: 0,
      updatedAt: now(),
    }),
  ];
}

const openProfile =
  (records: Partial<Records> | null): Thunk =>
  (dispatch) => {
    dispatch(profileOpened(records));
    dispatch(refreshPlan()).catch(() => {});
  };

/** Reads the profile that was signed in when the app last ran. */
export const resumeProfile =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { preferences, database }) => {
    const id = await preferences.get("profileId");
    if (id)
      dispatch(
        openProfile(await database.read((select) => readProfile(select, id))),
      );
  };

/** Signs in to this person's profile, making it (with `alongside`) the first time. */
const enter =
  (who: Who, alongside: Edit[] = []): Thunk<Promise<undefined>> =>
  async (dispatch, _getState, dependencies) => {
    const known = await dependencies.database.read((select) =>
      findProfile(select, who.kind, who.externalId),
    );
    const id = known?.id ?? dependencies.newId();
    dependencies.database.save(
      known
        ? [set("profiles", id, { email: who.email })]
        : [...alongside, ...newProfileEdits(dependencies, who, id)],
    );
    const records = await dependencies.database.read((select) =>
      readProfile(select, id),
    );
    await dependencies.preferences.set("profileId", id);
    dispatch(openProfile(records));
  };

const signingIn = (task: Thunk<Promise<SignInProblem | undefined>>) =>
  oneAtATime("signIn", (dispatch) =>
    dispatch(task).catch(() => "storage" as const),
  );

export const continueAsGuest = () =>
  signingIn(enter({ kind: "guest", externalId: null, email: null }));

export const createAccount = (email: string, password: string) =>
  signingIn(async (dispatch, _getState, { database, newId, now }) => {
    if (!canHash()) return "needsBuild";
    if (await database.read((select) => findAccount(select, email)))
      return "emailTaken";
    const account = {
      id: newId(),
      email,
      ...(await hashPassword(password)),
      createdAt: now(),
    };
    return dispatch(
      enter({ kind: "local", externalId: account.id, email }, [
        put("accounts", account),
      ]),
    );
  });

export const signInWithEmail = (email: string, password: string) =>
  signingIn(async (dispatch, _getState, { database }) => {
    if (!canHash()) return "needsBuild";
    const account = await database.read((select) => findAccount(select, email));
    if (!(await passwordMatches(password, account)) || !account)
      return "wrongPassword";
    return dispatch(enter({ kind: "local", externalId: account.id, email }));
  });

export const signInWithGoogle = () =>
  signingIn(async (dispatch, _getState, { identity, isOffline }) => {
    if (await isOffline()) return "offline";
    if (!identity.isSetUp) return "notSetUp";
    const answer = await identity.signIn();
    if (!answer.identity) return answer.problem;
    const { subject, email } = answer.identity;
    return dispatch(enter({ kind: "google", externalId: subject, email }));
  });

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { preferences }) => {
    dispatch(profileOpened(null));
    await preferences.remove("profileId");
  };

/** The database removes every record under the profile along with it. */
export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const profile = selectProfile(getState());
    if (!profile?.externalId) return;
    database.save([
      drop("profiles", profile.id),
      drop("accounts", profile.externalId),
    ]);
    await dispatch(signOut());
  };

export const saveLanguage =
  (language: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { preferences }) => {
    const profile = selectProfile(getState());
    if (profile)
      dispatch(recordsEdited([set("profiles", profile.id, { language })]));
    await preferences.set("language", language);
  };
