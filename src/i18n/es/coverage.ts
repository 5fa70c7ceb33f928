import type { coverage as english } from '../en/coverage';

export const coverage: typeof english = {
  errors: {},
};
