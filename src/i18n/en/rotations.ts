export const rotations = {
  errors: {},
};
