export { formatPhone } from './format';
export { readPhone } from './readPhone';
