import { AccountForm } from "@/components/features/account/AccountForm";

export default function CreateRoute() {
  return <AccountForm creating />;
}
