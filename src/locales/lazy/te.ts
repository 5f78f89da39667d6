export { default as te } from '../te.json';
