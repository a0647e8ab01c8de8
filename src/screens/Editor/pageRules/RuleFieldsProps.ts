import type { PageRule, PageRuleOfKind } from '@/core/document/pageRuleSchema';

export interface RuleFieldsProps<TKind extends PageRule['kind']> {
  rule: PageRuleOfKind<TKind>;
  pageName: string;
  onChange: (rule: PageRule) => void;
}
