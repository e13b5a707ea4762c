import { Redirect } from "expo-router";
import { RulesForm } from "@/components/features/rules/RulesForm";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { changeRules } from "@/state/session/ruleThunks";
import {
  selectActiveSession,
  selectLatestRules,
} from "@/state/session/selectors";

export default function RulesRoute() {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(
    (state) => selectActiveSession(state) && selectLatestRules(state),
  );
  if (!rules) return <Redirect href="/" />;
  return (
    <RulesForm
      rules={rules}
      onChange={(fields) => dispatch(changeRules(fields))}
    />
  );
}
