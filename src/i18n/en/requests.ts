export const requests = {
  errors: {},
};
