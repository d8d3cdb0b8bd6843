export const syncSchema = ``;
