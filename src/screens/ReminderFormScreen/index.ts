export { default } from './ReminderFormScreen';
