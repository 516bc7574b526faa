export { default } from './ChildrenScreen';
