export const accountStandIns = {};
