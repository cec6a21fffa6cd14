interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event editor, in which the user saves or discards the event. */
  openEventEditor(event: CalendarEvent): Promise<void>;
}
