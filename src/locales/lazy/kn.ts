export { default as kn } from '../kn.json';
