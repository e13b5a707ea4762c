import { RulesForm } from "@/components/features/rules/RulesForm";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { changeRules } from "@/state/session/ruleThunks";
import { selectLatestRules } from "@/state/session/selectors";

export default function RulesRoute() {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectLatestRules);
  return (
    rules && (
      <RulesForm
        rules={rules}
        onChange={(fields) => dispatch(changeRules(fields))}
      />
    )
  );
}
