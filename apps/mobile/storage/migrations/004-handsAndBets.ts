export const handsAndBets = `
ALTER TABLE profiles ADD COLUMN signedIn INTEGER NOT NULL DEFAULT 0;
ALTER TABLE ruleSets ADD COLUMN peek TEXT NOT NULL DEFAULT 'both';
UPDATE ruleSets SET confirmed = json_set(confirmed, '$.peek', json('false'));
`;
