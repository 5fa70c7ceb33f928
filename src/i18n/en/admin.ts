export const admin = {
  errors: {},
};
