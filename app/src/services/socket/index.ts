export { keepSocketOpen, retryDelay, sendFrame } from './connection';
export { onSocketEvent, type SocketEvents } from './events';
