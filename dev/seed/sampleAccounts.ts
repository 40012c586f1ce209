/** Sample data: club accounts that the dev entry offers for one-tap sign-in. */
export const SAMPLE_ACCOUNTS = {
  harbour: {
    userId: 'sample-harbour',
    username: 'harbour_vc',
    displayName: 'Harbour VC',
    hasPass: true,
  },
  northStars: {
    userId: 'sample-north-stars',
    username: 'north_stars',
    displayName: 'North Stars',
    hasPass: true,
  },
  riverside: {
    userId: 'sample-riverside',
    username: 'riverside',
    displayName: 'Riverside',
    hasPass: true,
  },
  campusSix: {
    userId: 'sample-campus-six',
    username: 'campus_six',
    displayName: 'Campus Six',
    hasPass: true,
  },
  oldTown: {
    userId: 'sample-old-town',
    username: 'old_town',
    displayName: 'Old Town',
    hasPass: false,
  },
  eastgate: {
    userId: 'sample-eastgate',
    username: 'eastgate',
    displayName: 'Eastgate',
    hasPass: false,
  },
} as const;
