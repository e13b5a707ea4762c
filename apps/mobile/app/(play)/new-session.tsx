export { NewSessionForm as default } from "@/components/features/newSession/NewSessionForm";
