/** Records pushes. While `isDown` is true, sending fails. */
export function createFakeNotifier() {
  return {
    messages: [],
    isDown: false,
    async sendMessages(messages) {
      if (this.isDown) {
        throw new Error('Fake notifier is down');
      }
      this.messages.push(...messages);
    },
  };
}
