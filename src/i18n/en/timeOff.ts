export const timeOff = {
  errors: {},
};
