export const deviceStandIns = {};
