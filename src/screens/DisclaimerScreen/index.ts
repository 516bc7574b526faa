export { default } from './DisclaimerScreen';
