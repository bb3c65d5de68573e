export const rideEventHandlers = {};
