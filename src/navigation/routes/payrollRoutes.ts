import { OvertimeDetailScreen } from '@/screens/payroll/OvertimeDetailScreen';
import { PayCodesScreen } from '@/screens/payroll/PayCodesScreen';
import { PayrollExportScreen } from '@/screens/payroll/PayrollExportScreen';
import { PayrollExportsScreen } from '@/screens/payroll/PayrollExportsScreen';
import { PayRuleAssignmentScreen } from '@/screens/payroll/PayRuleAssignmentScreen';
import { PayRuleFormScreen } from '@/screens/payroll/PayRuleFormScreen';
import { PayRuleScreen } from '@/screens/payroll/PayRuleScreen';
import { PayRulesScreen } from '@/screens/payroll/PayRulesScreen';
import { TeamTimecardsScreen } from '@/screens/payroll/TeamTimecardsScreen';
import type { PayCodes, PayRule } from '@/services/api/schema';
import type { RouteTable } from '../types';

export type PayrollParamList = {
  OvertimeDetail: { periodStart: string; memberId?: string };
  TeamTimecards: { period?: string } | undefined;
  PayRules: undefined;
  PayRule: { ruleId: string };
  PayRuleForm: { rule: PayRule } | undefined;
  PayRuleAssignment: { rule: PayRule };
  PayrollExports: { period?: string } | undefined;
  PayrollExport: { exportId: string };
  PayCodes: { codes: PayCodes };
};

export const payrollRoutes: RouteTable<PayrollParamList> = {
  OvertimeDetail: { component: OvertimeDetailScreen },
  TeamTimecards: { component: TeamTimecardsScreen },
  PayRules: { component: PayRulesScreen },
  PayRule: { component: PayRuleScreen },
  PayRuleForm: { component: PayRuleFormScreen, isModal: true },
  PayRuleAssignment: { component: PayRuleAssignmentScreen, isModal: true },
  PayrollExports: { component: PayrollExportsScreen },
  PayrollExport: { component: PayrollExportScreen },
  PayCodes: { component: PayCodesScreen, isModal: true },
};
