export const createSeed = () => Math.floor(Math.random() * 2 ** 31);
