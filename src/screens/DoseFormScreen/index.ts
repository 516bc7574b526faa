export { default } from './DoseFormScreen';
