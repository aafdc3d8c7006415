/** A phone keeps a covered screen laid out by itself. */
export const CoveredScreens = (): null => null;
