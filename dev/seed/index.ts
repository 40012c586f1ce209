// Writes the sample data to the emulators. An argument selects one area.
import '../emulatorEnvironment';
import { seedAccount } from './account';
import { seedMatches } from './matches';
import { seedLogbook } from './logbook';
import { seedCourts } from './courts';
import { seedLeagues } from './leagues';
import { seedCommunity } from './community';

// In dependency order.
const SEEDS = {
  account: seedAccount,
  matches: seedMatches,
  logbook: seedLogbook,
  courts: seedCourts,
  leagues: seedLeagues,
  community: seedCommunity,
};

async function seedSampleData(selectedArea: string | undefined): Promise<void> {
  for (const [area, seedArea] of Object.entries(SEEDS)) {
    if (!selectedArea || selectedArea === area) await seedArea();
  }
  console.log('Sample data is ready');
}

void seedSampleData(process.argv[2]).then(() => process.exit());
