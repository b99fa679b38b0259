export { default as de } from './de';
export { default as en } from './en';
export { default as it } from './it';
