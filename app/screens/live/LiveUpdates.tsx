/** Mounted once, inside the signed-in navigator. */
export function LiveUpdates(): null {
  return null;
}
