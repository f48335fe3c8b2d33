export default {
  // Four of these share the width of a phone, so each must be one short word.
  tabs: { index: 'Pets', upcoming: 'Upcoming', reports: 'Reports', settings: 'Settings' },
  controls: {
    // Empties a field.
    clear: 'Clear',
    // For screen readers. `label` is a field's label.
    clearField: 'Clear {{label}}',
    clearSearch: 'Clear search',
    // Closes a date or time picker.
    done: 'Done',
    loading: 'Loading',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    // For screen readers. `label` is a field's label.
    suggestions: 'Suggestions: {{label}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  notFound: {
    header: 'Not found',
    title: 'There’s nothing here',
    message: 'It may have been deleted, or the link may be wrong.',
    action: 'Go to your pets',
  },
  recovery: {
    header: 'Something went wrong',
    title: 'Your saved records are safe',
    message: 'This screen couldn’t be shown. Try again, and make a backup if it keeps happening.',
    details: 'Technical details: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Already open in another tab',
      message: 'Your records open in one tab at a time. Close the other tab to continue here.',
    },
    newerFormat: {
      title: 'Update the app',
      message:
        'Your records were saved by a newer version. They are safe, and will open after you update.',
    },
    failed: {
      title: 'Couldn’t open your records',
      message: 'Nothing has been deleted. Check that this device has free storage, then try again.',
    },
  },
} as const;
