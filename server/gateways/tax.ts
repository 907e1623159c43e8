import { randomUUID } from 'node:crypto';
import { boolean, object } from '../../domain/api/yup';
import {
  vehicleTaxDueSchema,
  type Vehicle,
} from '../../domain/taxes/vehicleTax';
import type { Gateway } from './gateway';

const answerSchema = object({
  registered: boolean().required(),
  due: vehicleTaxDueSchema.nullable().default(null),
});

export const askAboutVehicle = (gateway: Gateway, vehicle: Vehicle) =>
  gateway.json(
    { path: '/vehicle-lookups', body: vehicle, idempotencyKey: randomUUID() },
    answerSchema,
  );
