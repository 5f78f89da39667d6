export { default as ta } from '../ta.json';
