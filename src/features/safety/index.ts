export { SafetyMenuButton } from './components/SafetyMenuButton';
