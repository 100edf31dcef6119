export const MAX_USABLE_CLOUD_PCT = 60;
