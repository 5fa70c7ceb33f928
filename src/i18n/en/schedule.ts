export const schedule = {
  errors: {},
};
