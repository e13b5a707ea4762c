export const progress = `
CREATE TABLE progress (editsWritten INTEGER NOT NULL) STRICT;
INSERT INTO progress VALUES (0);
`;
