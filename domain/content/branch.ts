import { line, oneOf } from '../api/schemas';
import { number, object, type InferType } from '../api/yup';
import { phoneNumber, slug } from './published';

export const BRANCH_KINDS = ['branch', 'adviser'] as const;
export type BranchKind = (typeof BRANCH_KINDS)[number];

const degrees = (limit: number) =>
  number().strict().required().min(-limit).max(limit);

export const branchSchema = object({
  id: slug(),
  name: line(70),
  kind: oneOf(BRANCH_KINDS),
  city: line(70),
  address: line(140),
  phone: phoneNumber(),
  lat: degrees(90),
  lng: degrees(180),
  hours: line(140),
});
export type Branch = InferType<typeof branchSchema>;
