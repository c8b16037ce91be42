/** The server's limits that the app also enforces. A test compares them with openapi.json. */
export const limits = {
  maxDisplayNameLength: 40,
  signInCodeLength: 6,
  maxDescriptionLength: 500,
  minPrice: 1,
  maxPrice: 9_999_999,
  minYear: 1980,
  maxRooms: 10,
  maxMileageKm: 2_000_000,
  maxPhotosPerAd: 10,
  maxVideosPerAd: 1,
  maxVideoSizeBytes: 100_000_000,
  maxVideoDurationSec: 120,
  videoDurationToleranceSec: 1,
  maxSearchesPerUser: 20,
  maxLocationsPerSearch: 5,
  maxSentenceLength: 200,
  maxResultCount: 100,
  maxReportNoteLength: 500,
} as const;

export function getLatestModelYear(): number {
  return new Date().getFullYear() + 1;
}
