/** The menu on the app's home-screen icon. */
export interface QuickActions {
  /**
   * Offers "Open door", and reports it until the returned function is called. `onSelect` also runs, once, when the
   * action launched the app.
   */
  offerDoorAction(onSelect: () => void): () => void;
}
