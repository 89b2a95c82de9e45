export const common = {
  appName: 'Alecrim',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  done: 'Done',
  edit: 'Edit',
  hideText: 'Hide',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  missingTitle: 'No longer here',
  missingMessage: 'This record was deleted, on this phone or on another.',
  more: 'More',
  noResults: 'No matches',
  noResultsMessage: 'Check the spelling or try fewer words.',
  retry: 'Retry',
  save: 'Save',
  searchByName: 'Search by name',
  showText: 'Show',
  today: 'Today',
  tomorrow: 'Tomorrow',
  undo: 'Undo',
  yesterday: 'Yesterday',
  greeting: { morning: 'Good morning,', afternoon: 'Good afternoon,', evening: 'Good evening,' },
};

export const tabs = {
  home: 'Home',
  patients: 'Patients',
  schedule: 'Schedule',
  finance: 'Finance',
  create: 'Create',
};

export const units = {
  cm: 'cm',
  g: 'g',
  kcal: 'kcal',
  kg: 'kg',
  min: 'min',
  mm: 'mm',
  percent: '%',
};

export const validation = {
  required: 'Required',
  invalid: 'Enter a number',
  ambiguous: 'Thousands or decimals? Drop the separator, or use two decimals',
  range: 'Enter {{minimum}} to {{maximum}} {{unit}}',
  integer: 'Enter a whole number',
  decimals_one: 'Use at most {{count}} decimal place',
  decimals_other: 'Use at most {{count}} decimal places',
  tooLong: 'Use at most {{maximum}} characters',
  email: 'Enter an address like name@example.com',
  summary: 'Check the marked fields',
};

export const errors = {
  unreachable: 'No connection to the server. Check your signal and try again.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  server: 'The server could not do that. Try again in a moment.',
  device: 'This phone could not finish that. Check its free space and try again.',
  startupTitle: 'Your data did not open',
  startupMessage: 'Nothing was deleted. Unlock the phone, check its free space and try again.',
};
