export { buildMessage, buildSignOff } from './message';
