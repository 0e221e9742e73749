export const backup = {
  title: 'Export and restore',
  export: {
    last: 'Last export: {{date}}',
    never: 'No export yet',
    failedTitle: 'Could not export',
    failedMessage: 'Your journal is unchanged. Check your free storage and try again.',
  },
};
