import type { rotations as english } from '../en/rotations';

export const rotations: typeof english = {
  errors: {},
};
