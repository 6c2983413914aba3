export { default as address } from './address.json';
export { default as common } from './common.json';
export { default as day } from './day.json';
export { default as errors } from './errors.json';
export { default as upgrade } from './upgrade.json';
export { default as settings } from './settings.json';
export { default as map } from './map.json';
