import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { Page, Scroller } from "@/components/layout/Page";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { layout } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { useAppSelector } from "@/state/hooks";
import { continueAsGuest, signInWithGoogle } from "@/state/profile/thunks";
import { SPACE } from "@/theme/tokens";
import { Wordmark } from "../common/Wordmark";
import { NotSavedNote } from "../trouble/SavingNotes";
import { HomeScreenNote } from "./HomeScreenNote";
import { useSigningIn } from "./useSigningIn";

export function SignIn() {
  const { t } = useTranslation();
  const { run, busy, error } = useSigningIn();
  const askingGoogle = useAppSelector((state) => state.status.busy.google);
  return (
    <Page>
      <NotSavedNote />
      <Scroller>
        <View style={styles.brand}>
          <Image
            aria-hidden
            source={require("@/assets/mark.png")}
            style={styles.mark}
          />
          <Wordmark large />
          <Txt variant="small" ink="muted" centered>
            {t("signIn.tagline")}
          </Txt>
        </View>
        <View style={layout.stack}>
          <HomeScreenNote />
          <FormError text={error} />
          <Button
            testID="signin-guest"
            look="main"
            label={t("signIn.guest")}
            disabled={busy}
            onPress={() => run(continueAsGuest())}
          />
          <Button
            testID="signin-google"
            label={t("signIn.google")}
            busy={askingGoogle}
            disabled={busy || askingGoogle}
            onPress={() => run(signInWithGoogle())}
          />
          <Button
            testID="signin-email"
            label={t("signIn.email")}
            onPress={() => router.navigate("/email")}
          />
          <Button
            testID="signin-create"
            label={t("signIn.create")}
            onPress={() => router.navigate("/create")}
          />
          <Button
            testID="signin-tutorial"
            look="soft"
            icon="play"
            label={t("tutorial.title")}
            onPress={() => router.navigate("/tutorial")}
          />
        </View>
        <Txt variant="fine" ink="muted" centered style={styles.notice}>
          {t("notice")}
        </Txt>
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
  },
  mark: { width: 88, height: 88 },
  notice: { lineHeight: 16, marginBottom: SPACE.xs },
});
