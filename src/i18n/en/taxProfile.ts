export const taxProfile = {};
