import compact from 'lodash/compact';

import type { Catalog } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { summaryStrings } from '@/i18n/searches';

import type { SearchCriteria } from './criteria';

export interface SearchSummary {
  icon: 'car-sport' | 'home';
  title: string;
  location: string;
  /** Price, years and mileage, where they are set. */
  conditions: string[];
}

function formatPropertyTitle({ propertyType, rooms }: SearchCriteria): string {
  const typeName = propertyType
    ? catalogStrings.propertyTypes[propertyType]
    : summaryStrings.anyProperty;
  if (rooms === null) return typeName;
  if (rooms > 0) return summaryStrings.withRooms(typeName, rooms);
  return propertyType === 'apartment'
    ? catalogStrings.studio
    : summaryStrings.studioOfType(typeName);
}

/** Null when every make is accepted. */
export function formatCarChoice(
  catalog: Catalog,
  car: Pick<SearchCriteria, 'makeId' | 'modelId'>,
): string | null {
  if (car.makeId === null) return null;
  const name = catalog.getCarName(car);
  return car.modelId === null ? catalogStrings.allModels(name) : name;
}

function formatYearRange({ yearMin, yearMax }: SearchCriteria): string | null {
  if (yearMin === null) return yearMax === null ? null : summaryStrings.untilYear(yearMax);
  if (yearMax === null) return summaryStrings.fromYear(yearMin);
  return yearMin === yearMax
    ? summaryStrings.exactYear(yearMin)
    : summaryStrings.yearRange(yearMin, yearMax);
}

export function summarizeSearch(catalog: Catalog, criteria: SearchCriteria): SearchSummary {
  const { category, maxPrice, maxMileageKm } = criteria;
  const locationNames = catalog.getLocationNames(criteria);
  return {
    icon: category === 'car' ? 'car-sport' : 'home',
    title:
      category === 'car'
        ? (formatCarChoice(catalog, criteria) ?? summaryStrings.anyCar)
        : formatPropertyTitle(criteria),
    location:
      locationNames.length > 0
        ? summaryStrings.inLocations(locationNames)
        : summaryStrings.anyLocation,
    conditions: compact([
      maxPrice !== null && summaryStrings.maxPrice(maxPrice),
      formatYearRange(criteria),
      maxMileageKm !== null && summaryStrings.maxMileage(maxMileageKm),
    ]),
  };
}

/** The line under a search's title. A long list of locations comes last, where it may be cut. */
export function formatSummaryDetails({ location, conditions }: SearchSummary): string {
  return [...conditions, location].join('، ');
}

export function formatSummarySentence({ title, location, conditions }: SearchSummary): string {
  return [`${title} ${location}`, ...conditions].join('، ');
}
