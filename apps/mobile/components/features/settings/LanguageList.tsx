import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Scroller } from "@/components/layout/Page";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/Panel";
import { Tile } from "@/components/ui/Tile";
import { useLanguage } from "@/i18n/LanguageProvider";
import { LANGUAGE_CODES, LANGUAGES } from "@/i18n/languages";
import { useAppDispatch } from "@/state/hooks";
import { saveLanguage } from "@/state/profile/thunks";
import { useSkin } from "@/theme/useSkin";
import { goBack } from "../common/goBack";
import { Screen } from "../common/Screen";

export function LanguageList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { tones, muted } = useSkin();
  const { choice, choose } = useLanguage();
  const options = [
    { code: "system", name: t("settings.system") },
    ...LANGUAGE_CODES.map((code) => ({ code, name: LANGUAGES[code].name })),
  ];

  function pick(code: string) {
    goBack();
    choose(code);
    dispatch(saveLanguage(code));
  }

  return (
    <Screen title={t("settings.language")}>
      <Scroller>
        <View
          role="radiogroup"
          aria-label={t("settings.language")}
          style={layout.stack}
        >
          {options.map(({ code, name }) => (
            <Tile
              key={code}
              testID={`language-${code}`}
              role="radio"
              aria-checked={code === choice}
              title={name}
              onPress={() => pick(code)}
            >
              <Icon
                name={code === choice ? "check-circle" : "circle"}
                color={code === choice ? tones.purple.ink : muted}
              />
            </Tile>
          ))}
        </View>
      </Scroller>
    </Screen>
  );
}
