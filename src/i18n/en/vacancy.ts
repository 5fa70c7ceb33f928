export const vacancy = {
  errors: {},
};
