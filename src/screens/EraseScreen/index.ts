export { default } from './EraseScreen';
