export const accountant = {};
