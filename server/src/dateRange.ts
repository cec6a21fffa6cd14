/** Gym-local dates (`2027-01-11`), which compare as text. */
export interface DateRange {
  startsOn: string;
  /** Inclusive. */
  endsOn: string;
}

export function overlapsAnyRange(range: DateRange, otherRanges: DateRange[]): boolean {
  return otherRanges.some((other) => other.startsOn <= range.endsOn && range.startsOn <= other.endsOn);
}
