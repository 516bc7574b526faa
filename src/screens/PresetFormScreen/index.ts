export { default } from './PresetFormScreen';
