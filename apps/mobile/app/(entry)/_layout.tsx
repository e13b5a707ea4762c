export { ScreenStack as default } from "@/components/layout/ScreenStack";

export const unstable_settings = { anchor: "sign-in" };
