export { default } from './PresetsScreen';
