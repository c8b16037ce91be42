import type { Schemas } from '@/api';
import type { catalogStrings } from '@/i18n/catalog';

export type Category = keyof typeof catalogStrings.categories;
export type PropertyType = keyof typeof catalogStrings.propertyTypes;

export type CatalogData = Schemas['Catalog'];
export type CatalogEntry = Schemas['Catalog']['makes'][number]['models'][number];

export interface LocationSelection {
  areaIds: string[];
  governorateIds: string[];
}

/** A make without a model means all of its models. */
export interface CarSelection {
  makeId: string | null;
  modelId: string | null;
}
