export { keepSocketOpen, retryDelay, sendFrame } from './connection';
export { onSocketEvent } from './events';
