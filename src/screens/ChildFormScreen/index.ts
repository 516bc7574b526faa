export { default } from './ChildFormScreen';
