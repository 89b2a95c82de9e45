import { renderHook, waitFor } from '@testing-library/react-native';
import { useFoodMeasures } from './useFoodMeasures';

jest.mock('./useRecords', () => ({ useRecord: () => null }));
jest.mock('../context/FormatterContext', () => ({ useFormatter: () => ({ language: 'en' }) }));
jest.mock('../storage/referenceFoodAsset', () => ({
  readReferenceFoodAsset: async () => require('../../assets/foods/usdaSr28.json'),
}));

test('the measures of a reference food load on first use', async () => {
  const { result } = renderHook(() => useFoodMeasures('usda:20045'));

  await waitFor(() => expect(result.current).toEqual([{ name: 'cup', grams: 158 }]));
});

test('a deleted own food has no measures', () => {
  expect(renderHook(() => useFoodMeasures('deleted-id')).result.current).toEqual([]);
});
