export { Tutorial as default } from "@/components/features/tutorial/Tutorial";
