/** The ids of the consumable products in App Store Connect, cheapest first. */
export const TIP_PRODUCT_IDS = {
  small: 'app.sincedose.tip.small',
  medium: 'app.sincedose.tip.medium',
  large: 'app.sincedose.tip.large',
};
