export { History as default } from "@/components/features/history/History";
