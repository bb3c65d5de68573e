export const rideJobHandlers = {};
