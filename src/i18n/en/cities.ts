export const cities = {
  title: 'Choose a city',
  fieldLabel: 'City name',
  hintTitle: 'Type any city',
  hint: 'Add a region or country to narrow it down, like “Portland, Maine”.',
  emptyTitle: 'No city by that name',
  empty: 'Check the spelling, or try the nearest larger town.',
  credit: 'City data from GeoNames (CC BY 4.0)',
} as const;
