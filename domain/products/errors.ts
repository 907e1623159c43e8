export const productsErrors = {};
