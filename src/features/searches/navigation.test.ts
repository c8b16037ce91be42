import { EMPTY_CRITERIA } from './criteria';
import { parseCriteriaParameter } from './navigation';

test('the criteria parameter fills the fields that it names', () => {
  const criteria = { category: 'car', makeId: 'nissan', areaIds: ['salmiya'] };

  expect(parseCriteriaParameter(JSON.stringify(criteria))).toEqual({
    ...EMPTY_CRITERIA,
    ...criteria,
  });
});

test.each([undefined, '', '{', 'null', '{"category":"boat","areaIds":5,"rooms":"2"}'])(
  'the criteria parameter %j gives an empty form',
  (parameter) => {
    expect(parseCriteriaParameter(parameter)).toEqual(EMPTY_CRITERIA);
  },
);
