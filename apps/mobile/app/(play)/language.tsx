export { LanguageList as default } from "@/components/features/settings/LanguageList";
