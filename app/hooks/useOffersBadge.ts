/** How many offers wait for this user's move. */
export function useOffersBadge(): number {
  return 0;
}
