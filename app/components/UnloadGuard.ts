// A phone has no page to reload or close.
export const UnloadGuard = (): null => null;
