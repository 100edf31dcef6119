import { parse, v5 } from 'uuid';

// Stored ids derive from this value, so it can never change.
const NAMESPACE = parse('7c1e0f5a-3b52-4d0c-9a67-5e2f8b41d6c3');

// Two offline phones that fill one cell must write one record, so these ids are not random.
export const seasonId = (fieldId, year) => v5(`season/${fieldId}/${year}`, NAMESPACE);
export const sceneId = (fieldId, date) => v5(`scene/${fieldId}/${date}`, NAMESPACE);
export const preferenceId = (kind, key) => v5(`preference/${kind}/${key}`, NAMESPACE);
