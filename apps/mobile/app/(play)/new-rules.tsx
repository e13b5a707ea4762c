import { RulesForm } from "@/components/features/rules/RulesForm";
import { selectDraftRules } from "@/state/draft/selectors";
import { draftChanged } from "@/state/draft/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

export default function NewRulesRoute() {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectDraftRules);
  return (
    <RulesForm
      rules={rules}
      onChange={(fields) => dispatch(draftChanged(fields))}
    />
  );
}
