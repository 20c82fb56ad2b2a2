export { markRead } from './deliver';
export { discardMessage, queueMessage, retryMessage, runQueue, sendUnsent } from './queue';
export { keepConversation, syncChats } from './sync';
export { loadEarlier, trimThread, useThread } from './threads';
