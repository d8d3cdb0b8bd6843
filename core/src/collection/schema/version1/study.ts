export const studySchema = `
  CREATE INDEX review_logs_by_card ON review_logs (card_id, reviewed_at);
`;
