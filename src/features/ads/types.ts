import type { Schemas } from '@/api';

export type Ad = Schemas['Ad'];
export type Media = Schemas['Media'];
export type PriceGuidance = Schemas['PriceGuidance'];
