import openApiDocument from '../../server/openapi.json';
import { limits } from './limits';

test('every limit equals the value in openapi.json', () => {
  expect(openApiDocument['x-limits']).toMatchObject(limits);
});
