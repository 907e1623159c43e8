import { f24 } from './f24';
import { vehicleTax } from './vehicleTax';

export const taxesKinds = { f24, vehicleTax };
