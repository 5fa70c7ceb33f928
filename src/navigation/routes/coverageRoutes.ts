import { CoverageScreen } from '@/screens/coverage/CoverageScreen';
import { StaffingRequirementFormScreen } from '@/screens/coverage/StaffingRequirementFormScreen';
import { StaffingRequirementsScreen } from '@/screens/coverage/StaffingRequirementsScreen';
import type { StaffingRequirement } from '@/services/api/schema';
import type { RouteTable } from '../types';

export type CoverageParamList = {
  Coverage: { date?: string } | undefined;
  StaffingRequirements: undefined;
  StaffingRequirementForm: { requirement: StaffingRequirement } | undefined;
};

export const coverageRoutes: RouteTable<CoverageParamList> = {
  Coverage: { component: CoverageScreen },
  StaffingRequirements: { component: StaffingRequirementsScreen },
  StaffingRequirementForm: {
    component: StaffingRequirementFormScreen,
    isModal: true,
  },
};
