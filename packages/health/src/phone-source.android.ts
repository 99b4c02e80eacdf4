export { healthConnectSource as phoneSource } from './health-connect/source';
