import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';
import { fetchNearbyCourts } from '../../../app/api/courts/courts';
import type { StandInServices } from '../../../dev/services';
import { deleteWrittenCourts, moveNorth, writeCourt } from '../../integration/courts/testCourts';
import { deleteCourtsData } from '../../../functions/src/courts/userData';
import {
  answerDialog,
  createTestServices,
  openAsGuest,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { createTestUser } from '../../support/users';
import { enterText } from '../account/accountActions';

// The iOS and Android projects run at the same time against one database.
const TOWN =
  Platform.OS === 'ios'
    ? { name: 'Hobart', lat: -42.88, lon: 147.33 }
    : { name: 'Dunedin', lat: -45.87, lon: 170.5 };
const POSITION = { lat: TOWN.lat, lon: TOWN.lon };

async function openCourts(configureServices?: (services: StandInServices) => void) {
  const user = await createTestUser();
  const services = createTestServices({ backend: user.backend });
  services.location.setPosition(POSITION);
  configureServices?.(services);
  const app = renderApp(services);
  await pressButton('Courts');
  return { ...app, user };
}

async function openCourtDetails() {
  const app = await openCourts();
  await pressButton(/^Pier Sands/);
  return app;
}

function dragMap(distancePx: number): void {
  const map = screen.getAllByTestId('stand-in-map').at(-1)!;
  fireEvent(map, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(map, 'responderMove', { nativeEvent: { pageX: 0, pageY: distancePx } });
  fireEvent(map, 'responderRelease');
}

beforeEach(async () => {
  await writeCourt({ ...moveNorth(POSITION, 0.45), name: 'Pier Sands', surface: 'beach' });
  await writeCourt({ ...moveNorth(POSITION, 3.24), name: 'North Hall', surface: 'indoor' });
});
afterEach(deleteWrittenCourts);

test('lists nearby courts with surface and distance, nearest first', async () => {
  await openCourts();

  const rows = await screen.findAllByRole('button', { name: / · / });

  expect(rows[0]).toHaveAccessibleName('Pier Sands, Beach · 450 m');
  expect(rows[1]).toHaveAccessibleName('North Hall, Indoor · 3.2 km');
});

test('opens a court from its pin', async () => {
  await openCourts();

  await pressButton('Map pin: North Hall');

  expect(screen.getByRole('heading', { name: 'North Hall' })).toBeOnTheScreen();
});

test('returns from a court’s details to the list on Back', async () => {
  await openCourtDetails();

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Near you' })).toBeOnTheScreen();
});

describe('without map keys', () => {
  function removeMap(services: StandInServices): void {
    services.maps.MapView = null;
  }

  test('lists courts', async () => {
    await openCourts(removeMap);

    expect(await screen.findByText('Pier Sands')).toBeOnTheScreen();
    expect(screen.queryByTestId('stand-in-map')).toBeNull();
  });

  test('keeps the list below a court’s details', async () => {
    await openCourts(removeMap);

    await pressButton(/^Pier Sands/);

    expect(screen.getByRole('heading', { name: 'Pier Sands' })).toBeOnTheScreen();
    expect(screen.getByText('North Hall')).toBeOnTheScreen();
  });
});

test('centres on the searched place when location is denied', async () => {
  await openCourts((services) => services.location.setGranted(false));
  await screen.findByText('Location access is off');

  await enterText('Search a town or city', TOWN.name.toUpperCase());
  await pressButton(new RegExp(`^${TOWN.name}, (Australia|New Zealand)`));

  expect(await screen.findByRole('button', { name: 'Map pin: Pier Sands' })).toBeOnTheScreen();
});

test('retries after the position could not be found', async () => {
  const { services } = await openCourts(({ location }) => location.setPosition(null));
  await screen.findByText('Couldn’t find your location');
  services.location.setPosition(POSITION);

  await pressButton('Retry');

  expect(await screen.findByText('Pier Sands')).toBeOnTheScreen();
});

test('searches the area that the map was dragged to', async () => {
  await openCourts();
  await screen.findByText('Pier Sands');

  dragMap(5000);
  await pressButton('Search this area');

  expect(await screen.findByText('No courts here yet')).toBeOnTheScreen();
});

test('retries a search that failed offline', async () => {
  const { services } = await openCourts(({ location }) => location.setGranted(false));
  await act(() => disableNetwork(services.backend.firestore));
  await enterText('Search a town or city', TOWN.name);
  fireEvent(screen.getByLabelText('Search a town or city'), 'submitEditing');
  await screen.findByText(/^Can’t reach Rallyline/);
  await act(() => enableNetwork(services.backend.firestore));

  await pressButton('Retry');

  expect(await screen.findByText('Pier Sands')).toBeOnTheScreen();
});

test('stores no position on the phone', async () => {
  const { services } = await openCourts();
  await screen.findByText('Pier Sands');

  const entries = await services.storage.multiGet(await services.storage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(String(POSITION.lat));
});

test('opens directions in the map app', async () => {
  const { services } = await openCourtDetails();

  await pressButton('Directions');

  expect(services.calls.openedUrls).toEqual([expect.stringContaining(POSITION.lon.toFixed(6))]);
});

test('starts a new match with the court as its venue', async () => {
  await openCourtDetails();

  await pressButton('Play here');
  await pressButton(/^Venue and goals/);

  expect(await screen.findByLabelText('Venue')).toHaveDisplayValue('Pier Sands');
});

test('reports another user’s court', async () => {
  await openCourtDetails();

  await pressButton('Report this court');
  await pressButton('False or misleading', 'radio');
  await pressButton(/^Send/);

  await waitFor(() => expect(screen.queryByText('Report court')).not.toBeOnTheScreen());
});

test('offers a saved court as the venue after an offline restart', async () => {
  const app = await openCourts();
  await pressButton('Save Pier Sands');
  await screen.findByRole('button', { name: 'Remove Pier Sands from saved courts' });
  await act(async () => app.services.network.setConnected(false));
  await act(() => disableNetwork(app.services.backend.firestore));

  restartApp(app);
  await pressButton('New match');
  await pressButton(/^Venue and goals/);
  await pressButton('Pier Sands', 'checkbox');

  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Pier Sands');
});

test('unsaves a court', async () => {
  await openCourts();
  await pressButton('Save Pier Sands');
  await pressButton('Saved', 'radio');

  await pressButton('Remove Pier Sands from saved courts');

  expect(await screen.findByText('No saved courts')).toBeOnTheScreen();
});

describe('adding a court', () => {
  let creatorId: string;

  async function addCourt(name: string) {
    const app = await openCourts();
    creatorId = app.user.userId;
    await screen.findByText('Pier Sands');
    await pressButton('Add a court');
    await enterText('Court name', name);
    await pressButton('Grass', 'radio');
    dragMap(60);
    await pressButton('Add to the map');
    return app;
  }

  afterEach(() => deleteCourtsData(creatorId));

  test('publishes it at the pin', async () => {
    await addCourt(' Town Green ');

    expect(await screen.findByRole('heading', { name: 'Town Green' })).toBeOnTheScreen();
    expect(screen.getByText('Grass · 200 m')).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await addCourt('   ');

    expect(await screen.findByText('Enter a name of up to 40 characters.')).toBeOnTheScreen();
  });

  test('lets its creator delete it', async () => {
    const { user } = await addCourt('Town Green');

    await pressButton('Delete court');
    await answerDialog('Delete court');
    await screen.findByRole('radio', { name: 'Near you' });

    expect((await fetchNearbyCourts(user.backend, POSITION)).map(({ name }) => name)).toEqual([
      'Pier Sands',
      'North Hall',
    ]);
  });
});

test('asks a guest to sign in', async () => {
  await openAsGuest();

  await pressButton('Courts');

  expect(await screen.findByText(/^Sign in to find courts/)).toBeOnTheScreen();
});
