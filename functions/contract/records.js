export const SYNCED_COLLECTIONS = [
  'settings',
  'fields',
  'seasons',
  'preferences',
  'notes',
  'photos',
  'messages',
];
