export { appleHealthSource as phoneSource } from './apple-health/source';
