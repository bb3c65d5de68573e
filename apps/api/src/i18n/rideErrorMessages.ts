export const RIDE_ERROR_MESSAGES = {};
