import { type AdminParamList, adminRoutes } from './adminRoutes';
import { type AuditParamList, auditRoutes } from './auditRoutes';
import { type BidParamList, bidRoutes } from './bidRoutes';
import { type ClockParamList, clockRoutes } from './clockRoutes';
import { type CoverageParamList, coverageRoutes } from './coverageRoutes';
import { type ImportParamList, importRoutes } from './importRoutes';
import { type MemberParamList, memberRoutes } from './memberRoutes';
import { type MessageParamList, messageRoutes } from './messageRoutes';
import {
  type OrganizationParamList,
  organizationRoutes,
} from './organizationRoutes';
import { type PayrollParamList, payrollRoutes } from './payrollRoutes';
import { type RequestParamList, requestRoutes } from './requestRoutes';
import { type RotationParamList, rotationRoutes } from './rotationRoutes';
import { type ScheduleParamList, scheduleRoutes } from './scheduleRoutes';
import { type SettingsParamList, settingsRoutes } from './settingsRoutes';
import { type TimeOffParamList, timeOffRoutes } from './timeOffRoutes';

export type FeatureParamList = AdminParamList &
  AuditParamList &
  BidParamList &
  ClockParamList &
  CoverageParamList &
  ImportParamList &
  MemberParamList &
  MessageParamList &
  OrganizationParamList &
  PayrollParamList &
  RequestParamList &
  RotationParamList &
  ScheduleParamList &
  SettingsParamList &
  TimeOffParamList;

export const featureRoutes = {
  ...adminRoutes,
  ...auditRoutes,
  ...bidRoutes,
  ...clockRoutes,
  ...coverageRoutes,
  ...importRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...organizationRoutes,
  ...payrollRoutes,
  ...requestRoutes,
  ...rotationRoutes,
  ...scheduleRoutes,
  ...settingsRoutes,
  ...timeOffRoutes,
};
