export { Settings as default } from "@/components/features/settings/Settings";
