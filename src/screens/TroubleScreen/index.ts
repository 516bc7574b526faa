export { default } from './TroubleScreen';
