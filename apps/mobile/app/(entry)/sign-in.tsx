export { SignIn as default } from "@/components/features/account/SignIn";
