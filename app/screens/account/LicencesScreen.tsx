import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, Sheet, Text } from '../../components/common';
import licences from './licences.json';

const CREDITS = [
  ['places', 'GeoNames (geonames.org), CC BY 4.0'],
  ['map', '© Mapbox, © OpenStreetMap contributors'],
  ['fonts', 'Barlow, Barlow Condensed: The Barlow Project Authors, SIL OFL 1.1'],
  ['icons', 'Ionicons: Ionic, MIT'],
] as const;

export function LicencesScreen() {
  const { t } = useTranslation('account');
  const [selected, setSelected] = useState<(typeof licences)[number] | null>(null);
  return (
    <Screen title={t('licences.title')}>
      <ListGroup title={t('licences.credits')} footnote={t('licences.translations')}>
        {CREDITS.map(([subject, credit]) => (
          <ListRow key={subject} title={t(`licences.${subject}`)} subtitle={credit} />
        ))}
      </ListGroup>
      <ListGroup title={t('licences.software')}>
        {licences.map((entry) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            subtitle={entry.licence}
            onPress={entry.text ? () => setSelected(entry) : undefined}
          />
        ))}
      </ListGroup>
      <Sheet
        isVisible={selected !== null}
        title={selected?.name ?? ''}
        onClose={() => setSelected(null)}
      >
        <Text variant="secondary" selectable>
          {selected?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
