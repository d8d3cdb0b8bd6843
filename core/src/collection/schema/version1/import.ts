export const importSchema = ``;
