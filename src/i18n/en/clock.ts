export const clock = {
  errors: {},
};
