export { NewSessionForm as default } from "@/components/features/home/NewSessionForm";
