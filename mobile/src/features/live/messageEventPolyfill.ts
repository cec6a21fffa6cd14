// partysocket copies each message with `new MessageEvent`, which React Native 0.88 does not define globally.
// This file can go once it does.
if (typeof MessageEvent === 'undefined') {
  Object.assign(globalThis, {
    MessageEvent: class extends Event {
      data: unknown;

      constructor(type: string, { data }: { data: unknown }) {
        super(type);
        this.data = data;
      }
    },
  });
}
