import type { Ad } from '@/features/ads';
import type { Catalog } from '@/features/catalog';
import { adDetailStrings } from '@/i18n/adDetail';
import { catalogStrings } from '@/i18n/catalog';
import { formatMileage } from '@/i18n/format';
import type { IconName } from '@/ui';

const labels = catalogStrings.fields;

interface AdField {
  label: string;
  value: string;
}

interface KeyField extends AdField {
  icon: IconName;
}

/** A field is empty when it belongs to the other category, or when a draft lacks it. */
function hasValue(field: AdField): boolean {
  return field.value !== '';
}

function formatOptional<Value>(value: Value | null, format: (value: Value) => string): string {
  return value === null ? '' : format(value);
}

/** The fields of the facts card. */
export function getKeyFields(ad: Ad, catalog: Catalog): KeyField[] {
  const typeName = formatOptional(ad.propertyType, (type) => catalogStrings.propertyTypes[type]);
  const fields: KeyField[] = [
    { icon: 'business-outline', label: labels.propertyType, value: typeName },
    {
      icon: 'bed-outline',
      label: labels.rooms,
      value: formatOptional(ad.rooms, catalogStrings.rooms),
    },
    { icon: 'calendar-outline', label: labels.year, value: formatOptional(ad.year, String) },
    {
      icon: 'speedometer-outline',
      label: labels.mileage,
      value: formatOptional(ad.mileageKm, formatMileage),
    },
    { icon: 'location-outline', label: labels.area, value: catalog.getAreaName(ad.areaId) },
  ];
  return fields.filter(hasValue);
}

/** The fields that the facts card omits. */
export function getOtherFields(ad: Ad, catalog: Catalog): AdField[] {
  const governorateName = catalog.getAreaGovernorateName(ad.areaId);
  return [
    { label: labels.make, value: catalog.getMakeName(ad.makeId) },
    { label: labels.model, value: catalog.getModelName(ad.modelId) },
    { label: labels.governorate, value: governorateName },
    { label: adDetailStrings.referenceNumber, value: ad.referenceNumber },
  ].filter(hasValue);
}
