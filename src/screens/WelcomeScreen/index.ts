export { default } from './WelcomeScreen';
