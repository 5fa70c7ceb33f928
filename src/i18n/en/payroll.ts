export const payroll = {
  errors: {},
};
