export { Help as default } from "@/components/features/settings/Help";
