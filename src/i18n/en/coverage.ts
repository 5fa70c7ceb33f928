export const coverage = {
  errors: {},
};
