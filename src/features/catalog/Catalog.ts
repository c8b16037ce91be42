import { catalogStrings } from '@/i18n/catalog';
import { isolateText } from '@/i18n/format';

import type { CarSelection, CatalogData, CatalogEntry, LocationSelection } from './types';

const OTHER_MAKE_ID = 'other';

function indexById<Entry extends CatalogEntry>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Some models have a Latin name, such as X5. */
export function getDisplayName(entry: CatalogEntry | undefined): string {
  const name = entry?.nameAr ?? '';
  return /[A-Za-z0-9]/.test(name) ? isolateText(name) : name;
}

/** Looks up names by id. A name is empty for an unknown id, as it is until the catalog loads. */
export class Catalog {
  private readonly governoratesById;
  private readonly areasById;
  private readonly makesById;
  private readonly modelsById;

  constructor(readonly data: CatalogData) {
    this.governoratesById = indexById(data.governorates);
    this.areasById = indexById(
      data.governorates.flatMap(({ id, areas }) =>
        areas.map((area) => ({ ...area, governorateId: id })),
      ),
    );
    this.makesById = indexById(data.makes);
    this.modelsById = indexById(data.makes.flatMap((make) => make.models));
  }

  getAreaName(areaId: string | null): string {
    return getDisplayName(this.areasById.get(areaId ?? ''));
  }

  getGovernorateId(areaId: string | null): string | null {
    return this.areasById.get(areaId ?? '')?.governorateId ?? null;
  }

  /** Without the word محافظة. */
  getGovernorateName(governorateId: string | null): string {
    return getDisplayName(this.governoratesById.get(governorateId ?? ''));
  }

  getAreaGovernorateName(areaId: string | null): string {
    return this.getGovernorateName(this.getGovernorateId(areaId));
  }

  /** Governorates first, each with the word محافظة, since حولي is also an area. */
  getLocationNames({ areaIds, governorateIds }: LocationSelection): string[] {
    return [
      ...governorateIds.map((id) => catalogStrings.governorate(this.getGovernorateName(id))),
      ...areaIds.map((id) => this.getAreaName(id)),
    ];
  }

  getMakeName(makeId: string | null): string {
    return getDisplayName(this.makesById.get(makeId ?? ''));
  }

  getModelName(modelId: string | null): string {
    return getDisplayName(this.modelsById.get(modelId ?? ''));
  }

  /** Whether `modelId` is its make's entry for models that the catalog does not list. */
  isUnlistedModel({ makeId, modelId }: CarSelection): boolean {
    return modelId === `${makeId}-other`;
  }

  /** The make and the model, or the make alone. */
  getCarName({ makeId, modelId }: CarSelection): string {
    const makeName = this.getMakeName(makeId);
    const modelName = makeId === OTHER_MAKE_ID ? '' : this.getModelName(modelId);
    // Some model names hold their make, such as مازدا 6.
    return modelName.includes(makeName) ? modelName : `${makeName} ${modelName}`.trim();
  }
}
