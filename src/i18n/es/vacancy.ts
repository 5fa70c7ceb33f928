import type { vacancy as english } from '../en/vacancy';

export const vacancy: typeof english = {
  errors: {},
};
