export const netting = `
ALTER TABLE rounds ADD COLUMN nettedStakes INTEGER;
ALTER TABLE rounds ADD COLUMN chosenOutcomes TEXT NOT NULL DEFAULT '[]';
`;
