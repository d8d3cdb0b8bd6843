export const everydaySenses = new Map<string, string[]>();
