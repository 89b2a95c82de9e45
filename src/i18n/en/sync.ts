export const sync = {
  offline: 'Offline — changes will sync',
  problem: {
    server: 'Server not responding — changes will sync',
    storage: 'Sync paused — free up space on this phone',
  },
  needsAttention_one: '{{count}} change needs your attention',
  needsAttention_other: '{{count}} changes need your attention',
  mark: { waiting: 'Waiting to sync', failed: 'Not synced' },
};
