export { default } from './ImportScreen';
