export { default } from './ChildDetailScreen';
