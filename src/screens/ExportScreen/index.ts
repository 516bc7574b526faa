export { default } from './ExportScreen';
