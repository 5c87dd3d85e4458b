export const setAside = {};
