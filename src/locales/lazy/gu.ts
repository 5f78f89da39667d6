export { default as gu } from '../gu.json';
