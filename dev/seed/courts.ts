import { geohashForLocation } from 'geofire-common';
import { firestore } from '../../functions/src/firebase';
import type { CourtFields } from '../../models/courts/court';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

/** Sample data: invented courts in Hamburg, Munich and Istanbul. */
const SAMPLE_COURTS: Record<string, CourtFields> = {
  'sample-harbour-hall': { name: 'Harbour Hall', surface: 'indoor', lat: 53.5462, lon: 9.9885 },
  'sample-riverside-sands': {
    name: 'Riverside Sands',
    surface: 'beach',
    lat: 53.5428,
    lon: 10.0125,
  },
  'sample-old-town-gym': { name: 'Old Town Gym', surface: 'indoor', lat: 53.5558, lon: 10.0105 },
  'sample-campus-green': { name: 'Campus Green', surface: 'grass', lat: 53.5585, lon: 9.9835 },
  'sample-eastgate-rooftop': {
    name: 'Eastgate Rooftop',
    surface: 'other',
    lat: 53.5512,
    lon: 10.0272,
  },
  'sample-pier-nine': { name: 'Pier 9 Beach Club', surface: 'beach', lat: 53.5446, lon: 9.9665 },
  'sample-north-stars-arena': {
    name: 'North Stars Arena',
    surface: 'indoor',
    lat: 53.5905,
    lon: 10.0121,
  },
  'sample-lakeside-lawn': { name: 'Lakeside Lawn', surface: 'grass', lat: 53.5742, lon: 10.0034 },
  'sample-isar-beach': { name: 'Isar Beach', surface: 'beach', lat: 48.1292, lon: 11.5851 },
  'sample-sporthalle-west': {
    name: 'Sporthalle West',
    surface: 'indoor',
    lat: 48.1441,
    lon: 11.5532,
  },
  'sample-halic-salonu': {
    name: 'Haliç Spor Salonu',
    surface: 'indoor',
    lat: 41.0212,
    lon: 28.9561,
  },
  'sample-sahil-parki': { name: 'Sahil Parkı', surface: 'beach', lat: 41.0021, lon: 28.9402 },
};
const SAVED_COURT_IDS = ['sample-harbour-hall', 'sample-riverside-sands'];

export async function seedCourts(): Promise<void> {
  const { harbour, riverside } = SAMPLE_ACCOUNTS;
  const batch = firestore.batch();
  for (const [courtId, court] of Object.entries(SAMPLE_COURTS)) {
    batch.set(firestore.doc(`courts/${courtId}`), {
      ...court,
      geohash: geohashForLocation([court.lat, court.lon]),
      createdBy: riverside.userId,
    });
    if (SAVED_COURT_IDS.includes(courtId))
      batch.set(firestore.doc(`profiles/${harbour.userId}/savedCourts/${courtId}`), court);
  }
  await batch.commit();
}
