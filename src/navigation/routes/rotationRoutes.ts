import type { RouteTable } from '../types';

export type RotationParamList = {
  Rotations: undefined;
};

export const rotationRoutes: Partial<RouteTable<RotationParamList>> = {};
