import { AddCrewMembersScreen } from '@/screens/rotations/AddCrewMembersScreen';
import { CrewMoveScreen } from '@/screens/rotations/CrewMoveScreen';
import { PublishRotationScreen } from '@/screens/rotations/PublishRotationScreen';
import { RotationDetailScreen } from '@/screens/rotations/RotationDetailScreen';
import { RotationFormScreen } from '@/screens/rotations/RotationFormScreen';
import { RotationPresetsScreen } from '@/screens/rotations/RotationPresetsScreen';
import { RotationsScreen } from '@/screens/rotations/RotationsScreen';
import type {
  CrewMembership,
  Rotation,
  RotationInput,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import type { RouteTable } from '../types';

export type RotationParamList = {
  Rotations: undefined;
  RotationPresets: undefined;
  /** A rotation without an id is new. */
  RotationForm: { rotation: RotationInput; isPublished?: boolean };
  RotationDetail: { rotationId: string };
  /** Without `crewId` the members are spread over all crews. */
  AddCrewMembers: { rotation: Rotation; crewId?: string };
  CrewMove: { membership: CrewMembership; crewName: string };
  PublishRotation: { rotation: Rotation; endDate?: CalendarDate };
};

export const rotationRoutes: RouteTable<RotationParamList> = {
  Rotations: { component: RotationsScreen },
  RotationPresets: { component: RotationPresetsScreen },
  RotationForm: { component: RotationFormScreen, isModal: true },
  RotationDetail: { component: RotationDetailScreen },
  AddCrewMembers: { component: AddCrewMembersScreen, isModal: true },
  CrewMove: { component: CrewMoveScreen, isModal: true },
  PublishRotation: { component: PublishRotationScreen, isModal: true },
};
