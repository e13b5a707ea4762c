import { AccountForm } from "@/components/features/account/AccountForm";

export default function EmailRoute() {
  return <AccountForm creating={false} />;
}
