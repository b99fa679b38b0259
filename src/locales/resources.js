export { default as ar } from './ar';
export { default as de } from './de';
export { default as en } from './en';
export { default as it } from './it';
export { default as pl } from './pl';
export { default as ru } from './ru';
export { default as tr } from './tr';
export { default as uk } from './uk';
