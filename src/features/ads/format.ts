import compact from 'lodash/compact';

import type { Catalog } from '@/features/catalog';
import { adStrings } from '@/i18n/ads';
import { catalogStrings } from '@/i18n/catalog';
import { formatMileage, formatPrice } from '@/i18n/format';
import type { IconName } from '@/ui';

import type { Ad } from './types';

export interface AdFact {
  icon: IconName;
  text: string;
}

function formatPropertyTitle({ propertyType, areaId }: Ad, catalog: Catalog): string {
  if (!propertyType) return '';
  const typeName = catalogStrings.propertyTypes[propertyType];
  const areaName = catalog.getAreaName(areaId);
  return areaName ? adStrings.propertyTitle(typeName, areaName) : typeName;
}

function formatCarTitle(ad: Ad, catalog: Catalog): string {
  const carName = catalog.isUnlistedModel(ad)
    ? catalog.getMakeName(ad.makeId)
    : catalog.getCarName(ad);
  return carName && compact([carName, ad.year]).join(' ');
}

/** شقة في السالمية, or تويوتا كامري 2021. A draft may lack any field. */
export function formatAdTitle(ad: Ad, catalog: Catalog): string {
  const formatTitle = ad.category === 'property' ? formatPropertyTitle : formatCarTitle;
  return formatTitle(ad, catalog) || adStrings.untitled[ad.category];
}

/** The amount, followed by the period for a rent. */
export function formatAdPrice({ price, category }: Pick<Ad, 'price' | 'category'>): string {
  if (price === null) return adStrings.noPrice;
  const amount = formatPrice(price);
  return category === 'property' ? `${amount} ${adStrings.perMonth}` : amount;
}

/** The key facts that the title does not state. */
export function getAdFacts(ad: Ad, catalog: Catalog): AdFact[] {
  const governorateName = catalog.getAreaGovernorateName(ad.areaId);
  const locationName =
    ad.category === 'car'
      ? catalog.getAreaName(ad.areaId)
      : governorateName && catalogStrings.governorate(governorateName);
  return compact<AdFact>([
    ad.rooms !== null && { icon: 'bed-outline', text: catalogStrings.rooms(ad.rooms) },
    ad.mileageKm !== null && { icon: 'speedometer-outline', text: formatMileage(ad.mileageKm) },
    locationName !== '' && { icon: 'location-outline', text: locationName },
  ]);
}

/** One line for screen readers and shared messages. */
export function formatAdSummary(ad: Ad, catalog: Catalog, note?: string): string {
  const facts = getAdFacts(ad, catalog).map((fact) => fact.text);
  const parts = [formatAdTitle(ad, catalog), formatAdPrice(ad), ...facts, note];
  return compact(parts).join(adStrings.listSeparator);
}
