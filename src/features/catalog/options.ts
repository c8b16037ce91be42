import range from 'lodash/range';

import { limits } from '@/api';
import { catalogStrings } from '@/i18n/catalog';
import type { Option } from '@/ui';

import type { Category, PropertyType } from './types';

const { categories, propertyTypes } = catalogStrings;

/** In the order of Marketplace's pages: Cars is on the right. */
export const CATEGORY_OPTIONS: Option<Category>[] = [
  { value: 'car', label: categories.car, icon: 'car-sport' },
  { value: 'property', label: categories.property, icon: 'home' },
];

export const PROPERTY_TYPE_OPTIONS: Option<PropertyType>[] = [
  { value: 'apartment', label: propertyTypes.apartment, icon: 'business-outline' },
  { value: 'floor', label: propertyTypes.floor, icon: 'layers-outline' },
  { value: 'house', label: propertyTypes.house, icon: 'home-outline' },
];

export const ROOM_OPTIONS: Option<number>[] = range(limits.maxRooms + 1).map((count) => ({
  value: count,
  label: count === 0 ? catalogStrings.studio : String(count),
}));
