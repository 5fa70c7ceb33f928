export const events = {
  errors: {},
};
