export { default as mr } from '../mr.json';
