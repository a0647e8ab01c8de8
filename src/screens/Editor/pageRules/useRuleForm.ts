import {
  type FieldBindings,
  listSchemaIssues,
  useFieldBindings,
} from '@/components/liveForm/useFieldBindings';
import { type PageRule, pageRuleSchema } from '@/core/document/pageRuleSchema';

export function useRuleForm<TRule extends PageRule>(
  rule: TRule,
  onChange: (rule: PageRule) => void
): FieldBindings<TRule> {
  return useFieldBindings({
    values: rule,
    listRefusals: (candidate) => listSchemaIssues(pageRuleSchema, candidate),
    onChange: (changes) => onChange({ ...rule, ...changes }),
  });
}

/** A blank name stands for the page's own. */
export const convertBlankToAbsent = (text: string): string | undefined => text.trim() || undefined;
