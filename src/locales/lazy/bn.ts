export { default as bn } from '../bn.json';
