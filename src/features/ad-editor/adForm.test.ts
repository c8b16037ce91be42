import { buildAd, buildCarAd, buildMedia } from '@/testing/adFixtures';
import { pickedPhoto } from '@/testing/fakeMediaServices';

import { EMPTY_FORM_VALUES, toAdFields, toFormValues } from './adForm';
import { createPickedItem, createReadyItem } from './media/mediaItems';
import { getPublishBlocker } from './publishBlocker';

const apartmentValues = toFormValues(buildAd());
const readyItems = [createReadyItem(buildMedia())];

describe('toAdFields', () => {
  test.each([
    ['3,500', 3500],
    ['٣٬٥٠٠', 3500],
    ['350.000', 350],
  ])('the price %s is sent as %i', (price, expectedPrice) => {
    expect(toAdFields({ ...apartmentValues, price }).price).toBe(expectedPrice);
  });

  test("the other category's values are not sent", () => {
    const values = { ...toFormValues(buildCarAd()), rooms: 3 };

    expect(toAdFields(values)).not.toHaveProperty('rooms');
  });
});

describe('getPublishBlocker', () => {
  test('an empty form lists every missing part in order', () => {
    expect(getPublishBlocker(EMPTY_FORM_VALUES, [], true)).toBe(
      'بقي: صورة أو فيديو، نوع العقار، عدد الغرف، المنطقة، الإيجار الشهري',
    );
  });

  test('a studio is complete', () => {
    expect(getPublishBlocker({ ...apartmentValues, rooms: 0 }, readyItems, true)).toBeNull();
  });

  test('a car with a mileage of 0 is complete', () => {
    const values = toFormValues(buildCarAd({ mileageKm: 0 }));

    expect(getPublishBlocker(values, readyItems, true)).toBeNull();
  });

  test('a price with fils asks for whole dinars', () => {
    expect(getPublishBlocker({ ...apartmentValues, price: '3.500' }, readyItems, true)).toContain(
      'المبلغ بالدينار',
    );
  });

  test('an upload in progress is not yet a ready item', () => {
    expect(getPublishBlocker(apartmentValues, [createPickedItem(pickedPhoto)], true)).toBe(
      'ننتظر اكتمال الرفع',
    );
  });
});
