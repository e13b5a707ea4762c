import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Label } from "@/components/ui/Txt";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";

export function Banner() {
  const { t } = useTranslation();
  return (
    <View testID="ad-banner" style={useStyles().banner}>
      <Label>{t("ad.banner")}</Label>
    </View>
  );
}

const useStyles = themed((skin) => ({
  banner: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: skin.border,
    backgroundColor: skin.inset,
  },
}));
