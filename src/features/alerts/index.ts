export { AlertBell } from './components/AlertBell';
export { AlertsOffNotice } from './components/AlertsOffNotice';
