import { useQuery } from '@tanstack/react-query';
import clamp from 'lodash/clamp';

import { apiClient, type Schemas } from '@/api';

import type { Ad, PriceGuidance } from './types';

export type ComparedFields = Pick<Ad, 'category'> &
  Partial<Pick<Ad, 'propertyType' | 'rooms' | 'areaId' | 'modelId' | 'year'>>;

function getComparedValues({ category, ...fields }: ComparedFields) {
  const { propertyType, rooms, areaId, modelId, year } = fields;
  return category === 'property'
    ? { category, propertyType, rooms, areaId }
    : { category, modelId, year };
}

/**
 * The data is undefined while a compared field is unset, and null when too few ads are comparable.
 * Without `excludedAdvertiserId`, the signed-in user's own ads are excluded.
 */
export function usePriceGuidanceQuery(fields: ComparedFields, excludedAdvertiserId?: string) {
  const values = getComparedValues(fields);
  const params = { ...values, excludedAdvertiserId };
  return useQuery({
    queryKey: ['price-guidance', params],
    queryFn: async ({ signal }) =>
      (await apiClient.get<Schemas['PriceGuidanceResult']>('/price-guidance', { params, signal }))
        .data.guidance,
    enabled: Object.values(values).every((value) => value !== null && value !== undefined),
  });
}

export function getPriceVerdict(price: number, { lowPrice, highPrice }: PriceGuidance) {
  if (price < lowPrice) return 'below';
  return price > highPrice ? 'above' : 'within';
}

/** The usual range fills this central part of the bar. */
export const USUAL_RANGE_PERCENT = 50;
const EDGE_MARGIN_PERCENT = 3;
/** Keeps the scale finite when most comparable ads have the same price. */
const MIN_RANGE_TO_MEDIAN_RATIO = 0.02;

/** The distance of `price` from the start of the bar, as a percentage of the bar's width. */
export function getBarPositionPercent(price: number, guidance: PriceGuidance): number {
  const { lowPrice, medianPrice, highPrice } = guidance;
  const rangeWidth = Math.max(highPrice - lowPrice, medianPrice * MIN_RANGE_TO_MEDIAN_RATIO);
  const offsetFromCenter = (price - (lowPrice + highPrice) / 2) / rangeWidth;
  return clamp(
    50 + offsetFromCenter * USUAL_RANGE_PERCENT,
    EDGE_MARGIN_PERCENT,
    100 - EDGE_MARGIN_PERCENT,
  );
}
