export { default as hi } from '../hi.json';
