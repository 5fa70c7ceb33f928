export const audit = {
  errors: {},
};
