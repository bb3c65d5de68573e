export const etaJobHandlers = {};
