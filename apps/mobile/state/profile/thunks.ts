import { FULL_CREDITS } from "@blackjack/rules";
import { hashPassword, passwordMatches } from "@/auth/passwords";
import { canHash } from "@/auth/pbkdf2";
import type { IdentityProblem } from "@/services/google/identity";
import { findAccount, findProfile } from "@/storage/profiles";
import type { Edit, Profile, Records } from "@/storage/schema";
import { readProfile, readSignedInProfile } from "@/storage/workingSet";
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
  language = "system",
): Edit[] {
  return [
    put("profiles", {
      ...who,
      id,
      language,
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
  (records: Partial<Records>): Thunk =>
  (dispatch) => {
    dispatch(profileOpened(records));
    dispatch(refreshPlan()).catch(() => {});
  };

/** Reads the profile that the records have as signed in. */
export const resumeProfile =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const before = getState().records;
    const records = await database.read(readSignedInProfile);
    // A card tapped meanwhile isn't in what was read.
    if (getState().records !== before) return dispatch(resumeProfile());
    dispatch(records ? openProfile(records) : profileOpened(null));
  };

/** Signs in to this person's profile, making it (with `alongside`) the first time. */
const enter =
  (who: Who, alongside: Edit[] = []): Thunk<Promise<undefined>> =>
  async (dispatch, _getState, dependencies) => {
    const { database, preferences, newId } = dependencies;
    const known = await database.read((select) =>
      findProfile(select, who.kind, who.externalId),
    );
    const id = known?.id ?? newId();
    if (!known) {
      const language = (await preferences.get("language")) ?? "system";
      database.save([
        ...alongside,
        ...newProfileEdits(dependencies, who, id, language),
      ]);
    }
    const records = await database.read((select) => readProfile(select, id));
    if (!records) throw new Error("The profile wasn't saved");
    dispatch(signOut());
    dispatch(openProfile(records));
    dispatch(
      recordsEdited([
        set("profiles", id, { email: who.email, signedIn: true }),
      ]),
    );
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

/** The other ways in stay open while Google is being asked, and the first to finish counts. */
export const signInWithGoogle = () =>
  oneAtATime<SignInProblem | "busy" | undefined>(
    "google",
    async (dispatch, getState, { identity, isOffline }) => {
      if (await isOffline()) return "offline";
      if (!identity.isSetUp) return "notSetUp";
      const before = getState().records;
      const answer = await identity.signIn();
      if (getState().records !== before) return "cancelled";
      if (!answer.identity) return answer.problem;
      const { subject, email } = answer.identity;
      return dispatch(
        signingIn(enter({ kind: "google", externalId: subject, email })),
      );
    },
  );

export const signOut =
  (): Thunk =>
  (dispatch, getState, { database }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    database.save([set("profiles", profile.id, { signedIn: false })]);
    dispatch(profileOpened(null));
  };

/** The database removes every record under the profile along with it. Its language goes too. */
export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const profile = selectProfile(getState());
    if (!profile?.externalId) return;
    database.save([
      drop("profiles", profile.id),
      drop("accounts", profile.externalId),
    ]);
    dispatch(profileOpened(null));
    await dispatch(saveLanguage("system"));
  };

/** The device keeps the latest choice as well, for the sign-in screen. */
export const saveLanguage =
  (language: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { preferences }) => {
    const profile = selectProfile(getState());
    if (profile && profile.language !== language)
      dispatch(recordsEdited([set("profiles", profile.id, { language })]));
    await preferences.set("language", language).catch(console.warn);
  };
