export { assess } from './assess';
export { hints } from './hints';
export { planQueue } from './queue';
