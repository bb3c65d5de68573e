export const safetyEventHandlers = {};
