export { Catalog } from './Catalog';
export { CarPicker } from './components/CarPicker';
export { LocationPicker } from './components/LocationPicker';
export { countLocations, NO_LOCATIONS, toggleArea, toggleGovernorate } from './locationSelection';
export { CATEGORY_OPTIONS, PROPERTY_TYPE_OPTIONS, ROOM_OPTIONS } from './options';
export { useCatalog, useFetchWithCatalog } from './queries';
export type { CarSelection, Category, LocationSelection, PropertyType } from './types';
