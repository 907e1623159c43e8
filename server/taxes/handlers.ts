import { f24 } from './f24';
import { vehicleTax } from './vehicleTax';

export const taxesHandlers = { f24, vehicleTax };
