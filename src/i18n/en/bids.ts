export const bids = {
  errors: {},
};
