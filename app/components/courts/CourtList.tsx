import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import type { CourtExplorer, CourtsTab } from '../../hooks/courts/useCourtExplorer';
import { ListGroup, PullToRefresh, SegmentedControl } from '../common';
import { CourtRow } from './CourtRow';
import { NearbyCourtsPlaceholder } from './NearbyCourtsPlaceholder';
import { SavedCourtsPlaceholder } from './SavedCourtsPlaceholder';

interface CourtListProps {
  explorer: CourtExplorer;
  onAddCourt?(): void;
}

export function CourtList({ explorer, onAddCourt }: CourtListProps) {
  const { t } = useTranslation('courts');
  const { area, tab, setTab, courts, distanceOrigin, selectCourt, nearbyCourts } = explorer;
  const areaLabel =
    area?.kind === 'place' ? area.name : t(area?.kind === 'map' ? 'tabs.mapArea' : 'tabs.nearby');
  const tabs: { value: CourtsTab; label: string }[] = [
    { value: 'nearby', label: areaLabel },
    { value: 'saved', label: t('tabs.saved') },
  ];
  const placeholder =
    tab === 'saved' ? (
      <SavedCourtsPlaceholder />
    ) : (
      <NearbyCourtsPlaceholder explorer={explorer} onAddCourt={onAddCourt} />
    );

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('title')}
        options={tabs}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          area ? <PullToRefresh onRefresh={() => nearbyCourts.refetch()} /> : undefined
        }
      >
        {courts.length === 0 ? (
          placeholder
        ) : (
          <ListGroup background={null}>
            {courts.map((court) => (
              <CourtRow
                key={court.id}
                court={court}
                distanceOrigin={distanceOrigin}
                onPress={() => selectCourt(court)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 3 },
  tabs: { marginHorizontal: sizes.pageMargin },
  content: { flexGrow: 1, paddingHorizontal: sizes.pageMargin, paddingTop: 8, paddingBottom: 16 },
});
