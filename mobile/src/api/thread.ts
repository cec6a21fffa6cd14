import type { Message, ThreadPage } from '@gym/contract/chat';

// A cached thread is a ThreadPage that grows at both ends and never has a gap. Messages that it already holds keep their
// object identity, so that their rows do not re-render.

function withoutDeletedMessages(messages: Message[], page: ThreadPage): Message[] {
  const deletedSequenceNumbers = new Set(page.deletedSequenceNumbers);
  return messages.filter((message) => !deletedSequenceNumbers.has(message.sequenceNumber));
}

/** Adds a page that continues or overlaps the end of `thread`, and takes the page's read state and deletions. */
export function appendPage(thread: ThreadPage, page: ThreadPage): ThreadPage {
  const newMessages = page.messages.filter((message) => message.sequenceNumber > thread.toSequenceNumber);
  return {
    ...page,
    messages: withoutDeletedMessages([...thread.messages, ...newMessages], page),
    fromSequenceNumber: thread.fromSequenceNumber,
    toSequenceNumber: Math.max(thread.toSequenceNumber, page.toSequenceNumber),
  };
}

/** Adds a page that ends at, or overlaps, the start of `thread`. */
export function prependPage(thread: ThreadPage, page: ThreadPage): ThreadPage {
  const olderMessages = page.messages.filter((message) => message.sequenceNumber < thread.fromSequenceNumber);
  return {
    ...thread,
    messages: [...olderMessages, ...thread.messages],
    fromSequenceNumber: Math.min(thread.fromSequenceNumber, page.fromSequenceNumber),
  };
}

/** Changes `thread` in place. Returns false, and adds nothing, when messages before this one are missing. */
export function appendMessage(thread: ThreadPage, message: Message): boolean {
  if (message.sequenceNumber === thread.toSequenceNumber + 1) {
    thread.messages.push(message);
    thread.toSequenceNumber = message.sequenceNumber;
  }
  return message.sequenceNumber <= thread.toSequenceNumber;
}
