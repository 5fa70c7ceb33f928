export const messages = {
  title: 'Messages',
  errors: {},
};
