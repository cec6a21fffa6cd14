export function countMembers(bookings: { userId: string }[]): number {
  return new Set(bookings.map((booking) => booking.userId)).size;
}
