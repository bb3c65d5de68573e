export const accountJobHandlers = {};
