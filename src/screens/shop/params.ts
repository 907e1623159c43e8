export type ShopParams = {
  Applications: undefined;
};
