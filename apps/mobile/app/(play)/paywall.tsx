export { Paywall as default } from "@/components/features/paywall/Paywall";
