import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import MapView, { UrlTile } from 'react-native-maps';
import { createI18n } from '../../locales';
import { createMapboxMap } from './mapboxMap';

// The library's views exist only in a native build.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', UrlTile: 'UrlTile' };
});

function renderMap() {
  const MapboxMap = createMapboxMap('pk.test');
  const onMove = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <MapboxMap
        camera={{ center: { lat: 53.55, lon: 10 }, radiusKm: 2 }}
        userPosition={null}
        onMove={onMove}
      />
    </I18nextProvider>,
  );
  return { onMove, nativeMap: screen.UNSAFE_getByType(MapView) };
}

test('requests Static Tiles with the token', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(UrlTile).props.urlTemplate).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
  );
});

test('declares the pixel size of the requested tiles', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(UrlTile).props.tileSize).toBe(512);
});

test('moves the camera only once the map is ready', () => {
  const { nativeMap } = renderMap();
  expect(nativeMap.instance.animateToRegion).not.toHaveBeenCalled();

  fireEvent(nativeMap, 'mapReady');

  expect(nativeMap.instance.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 53.55, longitude: 10 }),
  );
});

test.each(['© Mapbox', '© OpenStreetMap', 'Improve this map'])('shows the link %s', (name) => {
  renderMap();

  expect(screen.getByRole('link', { name })).toBeOnTheScreen();
});

test('reports the centre after a move', () => {
  const { onMove, nativeMap } = renderMap();

  fireEvent(nativeMap, 'regionChangeComplete', { latitude: 48, longitude: 11 });

  expect(onMove).toHaveBeenCalledWith({ lat: 48, lon: 11 });
});
